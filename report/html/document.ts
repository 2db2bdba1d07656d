import { DISCIPLINES } from '~/contract/disciplines';
import { formatClock } from '~/contract/time';

import { BANNER, damageWarning, formatDate } from '../labels';
import { LOGO } from '../logo';
import { PALETTES } from '../tokens';
import type { ReportContent } from './content';
import { badge } from './findings';
import { html, type Content, type Markup } from './markup';

export const logo = (): Markup =>
    html`<svg
        xmlns="http://www.w3.org/2000/svg"
        viewBox="0 0 ${LOGO.box} ${LOGO.box}"
        aria-hidden="true"
    >
        <rect width="100%" height="100%" rx="${LOGO.tileRadius}" fill="${PALETTES.dark.accent}" />
        <path d="${LOGO.path}" fill="${PALETTES.dark.onAccent}" />
    </svg>`;

export const brand = (): Markup => html`<p class="brand">${logo()} Tapework</p>`;

export const masthead = (
    { report, opponentName, fightDate }: ReportContent<unknown>,
    extra?: Content,
): Markup => {
    const facts = [
        'Scouting report',
        DISCIPLINES[report.discipline].label,
        fightDate && formatDate(fightDate),
        formatClock(report.stretch.endSec - report.stretch.startSec),
    ];
    return html`<header class="masthead stack">
        ${brand()}
        <div>
            <h1><bdi>${opponentName}</bdi></h1>
            <p class="facts">${facts.filter(Boolean).join(' · ')}</p>
        </div>
        <div class="overall">
            ${badge(report.reliability)}
            <p class="facts">${report.reliabilityReason}</p>
        </div>
        ${report.brokeAtSec !== undefined && html`<p>${damageWarning(report.brokeAtSec)}</p>`}
        <p class="banner">${BANNER}</p>
        ${extra}
    </header>`;
};

export const renderDocument = (title: string, head: Content, body: Content): string =>
    html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title}</title>
                ${head}
            </head>
            <body>
                ${body}
            </body>
        </html>`.toString();
