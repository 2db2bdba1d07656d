import { ASPECT_LABELS } from '~/contract/disciplines';
import type { Finding, Reliability } from '~/contract/report';
import { formatClock } from '~/contract/time';

import { FIRST_CHIPS } from '../arrange';
import { RELIABILITY, RELIABILITY_BARS, WORDS } from '../labels';
import type { FrameImage, Medium } from './content';
import { html, type Markup } from './markup';

export const badge = (reliability: Reliability): Markup => {
    const { phrase, bars } = RELIABILITY[reliability];
    const marks = Array.from({ length: RELIABILITY_BARS }, (_, index) =>
        index < bars ? html`<i class="lit"></i>` : html`<i></i>`,
    );
    return html`<span class="badge"><span class="bars">${marks}</span>${phrase}</span>`;
};

export const frameImage = ({ src, tSec }: FrameImage, { imageLoading }: Medium): Markup =>
    html`<img
        class="frame"
        loading="${imageLoading}"
        src="${src}"
        alt="The fight at ${formatClock(tSec)}"
    />`;

/** A time where there is no video to play. */
export const plainChip = (tSec: number): Markup =>
    html`<span class="chip">${formatClock(tSec)}</span>`;

const chips = (times: readonly number[], medium: Medium): Markup =>
    html`<div class="chips">
        ${times.slice(0, FIRST_CHIPS).map(medium.chip)}
        ${times.length > FIRST_CHIPS && medium.moreChips(times.slice(FIRST_CHIPS))}
    </div>`;

const figures = ({ figures: all }: Finding) =>
    all.length > 0 &&
    html`<div class="figures">
        ${all.map(({ value, label }) => html`<p><b>${value}</b> ${label}</p>`)}
    </div>`;

const aside = (label: string, text?: string) =>
    text && html`<p class="aside"><b>${label}</b> ${text}</p>`;

/** The short form, for the summary. */
export const habitCard = (finding: Finding, place: number, medium: Medium): Markup =>
    html`<article class="card ${place === 0 && 'top'}">
        <header>
            <h3>Habit ${place + 1} · ${ASPECT_LABELS[finding.aspect]}</h3>
            ${badge(finding.reliability)}
        </header>
        <p class="claim">${finding.text}</p>
        ${aside(WORDS.idea, finding.idea)} ${chips(finding.timestamps.slice(0, 3), medium)}
    </article>`;

const findingBody = (finding: Finding, medium: Medium): Markup =>
    html`<header>
            <h3>${finding.title}</h3>
            ${badge(finding.reliability)}
        </header>
        <p class="claim">${finding.text}</p>
        ${figures(finding)} ${aside(WORDS.idea, finding.idea)} ${chips(finding.timestamps, medium)}
        <p class="quiet">${finding.reliabilityReason}</p>`;

export const findingCard = (finding: Finding, medium: Medium): Markup =>
    html`<article class="card">${findingBody(finding, medium)}</article>`;

/** A tab's answer, shown large with its frame. */
export const leadCard = (finding: Finding, frame: FrameImage | undefined, medium: Medium): Markup =>
    html`<article class="card lead">
        <div class="stack">${findingBody(finding, medium)}</div>
        ${frame && frameImage(frame, medium)}
    </article>`;

export const notAssessedCard = (what: {
    title?: string;
    reason: string;
    advice?: string;
}): Markup =>
    html`<article class="card unseen">
        <header>${what.title && html`<h3>${what.title}</h3>`} ${badge('not_assessed')}</header>
        <p>${what.reason}</p>
        ${aside(WORDS.advice, what.advice)}
    </article>`;
