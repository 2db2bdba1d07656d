import type { ChartOf } from '~/contract/charts';
import { formatClock } from '~/contract/time';

import type {
    Caption,
    FigurePicture,
    LegendItem,
    Mark,
    Picture,
    StripPicture,
} from '../pictures/picture';
import { attributes, html, type Markup } from './markup';

// Colours are classes and sizes are attributes, because the page's CSP allows no style attribute.
const path = ({ d, fill, stroke, strokeWidth, dash, opacity, transform }: Mark): Markup => {
    const classes = [fill && `fill-${fill}`, stroke && `stroke-${stroke}`].join(' ');
    const paint = {
        class: classes,
        'stroke-width': strokeWidth,
        'stroke-dasharray': dash,
        opacity,
    };
    return html`<path ${attributes({ d, transform, ...paint })} />`;
};

const caption = ({ text, x, y, anchor, size, weight, fill }: Caption): Markup =>
    html`<text
        x="${x}"
        y="${y}"
        text-anchor="${anchor}"
        font-size="${size}"
        font-weight="${weight}"
        class="fill-${fill}"
        >${text}</text
    >`;

const legendItem = ({ label, value, fill, opacity = 1 }: LegendItem): Markup =>
    html`<li>
        <svg width="10" height="10" aria-hidden="true">
            <rect width="10" height="10" rx="3" class="fill-${fill}" opacity="${opacity}" />
        </svg>
        ${label} ${value && html`<b>${value}</b>`}
    </li>`;

const strip = ({ lanes, stretch, legend }: StripPicture): Markup =>
    html`${lanes.map(
            ({ label, drawing: { width, height, marks } }) =>
                html`<div>
                    ${label && html`<p class="quiet">${label}</p>`}
                    <svg
                        class="lane"
                        viewBox="0 0 ${width} ${height}"
                        preserveAspectRatio="none"
                        height="${height}"
                        data-from="${stretch.startSec}"
                        data-to="${stretch.endSec}"
                        aria-hidden="true"
                    >
                        ${marks.map(path)}
                    </svg>
                </div>`,
        )}
        <p class="ends quiet">
            <span>${formatClock(stretch.startSec)}</span>
            <span>${formatClock(stretch.endSec)}</span>
        </p>
        <ul class="legend">
            ${legend.map(legendItem)}
        </ul>`;

const figure = ({
    drawing: { width, height, marks, captions },
    alt,
    footnote,
}: FigurePicture): Markup =>
    html`<svg class="figure" viewBox="0 0 ${width} ${height}" role="img" aria-label="${alt}">
            ${marks.map(path)} ${captions.map(caption)}
        </svg>
        <p class="quiet">${footnote}</p>`;

/** A labelled bar. With no `share` nothing was seen, and the track stays empty. */
export const bar = (row: {
    label: string;
    share: number | null;
    figure: string;
    faint?: boolean;
}): Markup =>
    html`<div class="bar">
        <p class="ends"><span>${row.label}</span> <b>${row.figure}</b></p>
        <svg height="8" aria-hidden="true">
            <rect width="100%" height="8" rx="4" class="fill-raised" />
            <rect
                width="${((row.share ?? 0) * 100).toFixed(1)}%"
                height="8"
                rx="4"
                class="fill-${row.faint ? 'faint' : 'accent'}"
            />
        </svg>
    </div>`;

const shares = ({ rows }: ChartOf<'shares'>) => rows.map(bar);

const draw = (picture: Picture) => {
    switch (picture.kind) {
        case 'strip':
            return strip(picture);
        case 'figure':
            return figure(picture);
        case 'shares':
            return shares(picture);
    }
};

export const pictureCard = (picture: Picture): Markup =>
    html`<article class="card">
        <h3>${picture.title}</h3>
        ${draw(picture)}
    </article>`;
