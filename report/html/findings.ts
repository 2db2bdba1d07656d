import { ASPECT_LABELS } from '~/contract/disciplines';
import type { Finding, Reliability } from '~/contract/report';
import type { PictureBox } from '~/contract/setup';
import { formatClock } from '~/contract/time';

import { FIRST_CHIPS } from '../arrange';
import { gatherGaps, type Gap } from '../gaps';
import { RELIABILITY, RELIABILITY_BARS, WORDS } from '../labels';
import { splitClaim } from '../top-habits';
import type { Example, FrameImage, Medium } from './content';
import { html, type Markup } from './markup';

const HABIT_CHIPS = 3;

export const badge = (reliability: Reliability): Markup => {
    const { phrase, bars } = RELIABILITY[reliability];
    const marks = Array.from({ length: RELIABILITY_BARS }, (_, index) =>
        index < bars ? html`<i class="lit"></i>` : html`<i></i>`,
    );
    return html`<span class="badge"><span class="bars">${marks}</span>${phrase}</span>`;
};

/** Dims all but the fighter, and outlines them. */
const spotlight = ([left, top, right, bottom]: PictureBox): Markup => {
    const outline = `M${left} ${top}V${bottom}H${right}V${top}Z`;
    return html`<svg viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden="true">
        <path class="fill-stage" d="M0 0H1V1H0Z${outline}" fill-opacity="0.4" />
        <path
            class="stroke-accent"
            d="${outline}"
            stroke-width="2"
            vector-effect="non-scaling-stroke"
        />
    </svg>`;
};

export const frameImage = ({ src, tSec, box }: FrameImage, { imageLoading }: Medium): Markup =>
    html`<div class="frame">
        <div>
            <img loading="${imageLoading}" src="${src}" alt="The fight at ${formatClock(tSec)}" />
            ${box && spotlight(box)}
        </div>
    </div>`;

/** A time where there is no video to play. */
export const plainChip = (tSec: number): Markup =>
    html`<span class="chip">${formatClock(tSec)}</span>`;

/** A chip, or with a caption a row of its own. */
export const example = ({ tSec, caption }: Example, chip: Medium['chip']): Markup =>
    caption ? html`<p class="captioned">${chip(tSec)} ${caption}</p>` : chip(tSec);

const examples = ({ timestamps, captions }: Finding, medium: Medium): Markup => {
    const all = timestamps.map((tSec, index) => ({ tSec, caption: captions?.[index] }));
    const more = all.slice(FIRST_CHIPS).sort((a, b) => a.tSec - b.tSec);
    return html`<div class="chips">
        ${all.slice(0, FIRST_CHIPS).map((each) => example(each, medium.chip))}
        ${more.length > 0 && medium.moreExamples(more)}
    </div>`;
};

const figures = ({ figures: all }: Finding) =>
    all.length > 0 &&
    html`<div class="figures">
        ${all.map(({ value, label }) => html`<p><b>${value}</b> ${label}</p>`)}
    </div>`;

const aside = (label: string, text?: string) =>
    text && html`<p class="aside"><b>${label}</b> ${text}</p>`;

/** The short form, for the summary. */
export const habitCard = (finding: Finding, isTop: boolean, medium: Medium): Markup => {
    const { headline, evidence } = splitClaim(finding.text);
    return html`<article class="card ${isTop && 'top'}">
        <header>
            <h3>${ASPECT_LABELS[finding.aspect]}</h3>
            ${badge(finding.reliability)}
        </header>
        <p class="claim">${headline}</p>
        <p class="facts">${evidence}</p>
        ${aside(WORDS.idea, finding.idea)}
        <div class="chips">${finding.timestamps.slice(0, HABIT_CHIPS).map(medium.chip)}</div>
    </article>`;
};

const findingBody = (finding: Finding, medium: Medium): Markup =>
    html`<header>
            <h3>${finding.title}</h3>
            ${badge(finding.reliability)}
        </header>
        <p class="claim">${finding.text}</p>
        ${figures(finding)} ${aside(WORDS.idea, finding.idea)} ${examples(finding, medium)}
        <p class="quiet">${finding.reliabilityReason}</p>`;

export const findingCard = (finding: Finding, medium: Medium): Markup =>
    html`<article class="card">${findingBody(finding, medium)}</article>`;

/** A tab's answer, shown large with its frame. */
export const leadCard = (finding: Finding, frame: FrameImage | undefined, medium: Medium): Markup =>
    html`<article class="card lead">
        <div class="stack">${findingBody(finding, medium)}</div>
        ${frame && frameImage(frame, medium)}
    </article>`;

export const notAssessedCard = (all: readonly Gap[]): Markup => {
    const { gaps, causes, advice } = gatherGaps(all);
    const lines = gaps.map(({ title, reason }) =>
        title ? html`<p class="plain"><b>${title}.</b> ${reason}</p>` : html`<p>${reason}</p>`,
    );
    return html`<article class="card unseen">
        <header>${badge('not_assessed')}</header>
        ${lines} ${causes && html`<p>${causes}</p>`} ${aside(WORDS.advice, advice.join(' '))}
    </article>`;
};
