import { SHARED_VIDEO_DAYS } from '~/contract/limits';
import type { SharedVideoState } from '~/contract/share';
import { chipStartSec, formatClock } from '~/contract/time';

import { FIRST_CHIPS } from '../arrange';
import type { FrameImage, Medium, ReportContent } from './content';
import { brand, logo, masthead, renderDocument } from './document';
import { example, plainChip } from './findings';
import { section } from './layout';
import { html, inlineCode, type Markup } from './markup';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './page-styles';
import { reportSections } from './sections';

export interface SharedVideo {
    state: SharedVideoState;
    src: string;
    width: number;
    height: number;
    daysLeft: number;
}

/** Where the server keeps Inter. */
export const FONT_PATH = '/fonts/inter/';

const NOTICES = {
    none: ['No video', 'This report was shared without its video.'],
    uploading: ['Video still uploading', 'The report is ready to read. Reload later to watch.'],
    processing: ['Video almost ready', 'It has been uploaded. Reload in a minute to watch.'],
    failed: [
        'Video unavailable',
        'It did not arrive in a form that plays. Ask for it to be shared again.',
    ],
    expired: [
        'Video expired',
        `Shared videos are deleted after ${SHARED_VIDEO_DAYS} days. The report and notes stay.`,
    ],
    unplayable: [
        'This browser cannot play the video',
        'Reload, or open the link in another browser or on a phone.',
    ],
} as const;

const notice = (kind: keyof typeof NOTICES): Markup =>
    html`<p class="notice" role="status"><b>${NOTICES[kind][0]}</b> ${NOTICES[kind][1]}</p>`;

const videoNotice = ({ state, daysLeft }: SharedVideo): Markup =>
    state === 'ready'
        ? html`<p class="quiet">
                  The video is deleted in ${daysLeft === 1 ? 'under a day' : `${daysLeft} days`}.
                  The report and notes stay.
              </p>
              <div class="unplayable" hidden>${notice('unplayable')}</div>`
        : notice(state);

const player = ({ src, width, height }: SharedVideo): Markup =>
    html`<video
        src="${src}"
        width="${width}"
        height="${height}"
        preload="metadata"
        controls
        playsinline
        muted
    ></video>`;

const playingChip = (tSec: number): Markup =>
    html`<button class="chip" data-start="${chipStartSec(tSec).toFixed(3)}">
        ${formatClock(tSec)}
    </button>`;

const screen = (chip: Medium['chip']): Medium => ({
    chip,
    moreExamples: (examples) =>
        html`<details>
            <summary>Show all ${FIRST_CHIPS + examples.length}</summary>
            <div class="chips">${examples.map((each) => example(each, chip))}</div>
        </details>`,
    imageLoading: 'lazy',
});

const head = (): Markup =>
    html`<meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(logo().toString())}" />
        <link rel="stylesheet" href="${FONT_PATH}index.css" />
        ${inlineCode('style', PAGE_STYLES)}`;

export const renderSharedPage = (
    content: ReportContent<FrameImage>,
    video: SharedVideo,
): string => {
    const plays = video.state === 'ready';
    const sections = reportSections(content, screen(plays ? playingChip : plainChip));
    return renderDocument(
        `${content.opponentName} · Tapework scouting report`,
        head(),
        html`${masthead(content, videoNotice(video))}
            <aside class="pinned">
                ${plays && player(video)}
                <div class="controls">
                    <nav aria-label="Report">
                        ${sections.map(({ id, title }) => html`<a href="#${id}">${title}</a>`)}
                    </nav>
                    ${plays && html`<button class="speed">Speed <b>1×</b></button>`}
                </div>
            </aside>
            <main>${sections.map(section)}</main>
            ${inlineCode('script', PAGE_SCRIPT)}`,
    );
};

/** For a link that was revoked, was deleted or never existed. It does not say which. */
export const renderMissingPage = (): string =>
    renderDocument(
        'Link not available · Tapework',
        head(),
        html`<main class="gone stack">
            ${brand()}
            <h1>This link is not available</h1>
            <p class="plain">Check that it is complete, or ask whoever sent it for a new one.</p>
        </main>`,
    );
