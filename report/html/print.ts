import { formatClock } from '~/contract/time';

import { jpegUri } from '../jpeg-uri';
import { BANNER } from '../labels';
import { PALETTES } from '../tokens';
import type { Medium, ReportContent } from './content';
import { masthead, renderDocument } from './document';
import { example, plainChip } from './findings';
import { section } from './layout';
import { html, inlineCode } from './markup';
import { reportSections } from './sections';
import { colours, REPORT_STYLES, WIDE_STYLES } from './styles';

/** Inter's TrueType files, in base64. */
type PrintFonts = readonly { weight: number; base64: string }[];

/** Past these, a finding's further times are only counted, so that its card fits a page. */
const MORE_TIMES = 6;

const PAPER: Medium = {
    chip: plainChip,
    moreExamples: (examples) => {
        const captioned = examples.some(({ caption }) => caption);
        const listed = examples.slice(0, MORE_TIMES);
        const rest =
            examples.length > listed.length && `and ${examples.length - listed.length} more`;
        return captioned
            ? html`${listed.map((each) => example(each, plainChip))}
                  <span class="quiet">${rest}</span>`
            : html`<span class="quiet"
                  >Also ${listed.map(({ tSec }) => formatClock(tSec)).join(', ')} ${rest}</span
              >`;
    },
    imageLoading: 'eager',
};

const footer = `font: 500 8px Inter, sans-serif; color: ${PALETTES.light.muted};`;

const PRINT_STYLES = `
@page {
    size: A4; margin: 36pt;
    @bottom-left { content: 'Tapework · ${BANNER}'; ${footer} }
    @bottom-right { content: counter(page) ' of ' counter(pages); ${footer} }
}
:root { ${colours(PALETTES.light)} font-size: 12.5px; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.opening, .row, .card, .frames, .note { break-inside: avoid; page-break-inside: avoid; }
/* Inter's raised colons and brackets have no Unicode value, so they could not be searched or copied. */
body { font-feature-settings: 'calt' 0; padding: 0 2px; }
`;

const fontFaces = (fonts: PrintFonts): string =>
    fonts
        .map(
            ({ weight, base64 }) =>
                `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`,
        )
        .join('\n');

export const printTitle = ({ opponentName, fightDate }: ReportContent): string =>
    ['Tapework', opponentName, fightDate].filter(Boolean).join(' - ');

/** The PDF's source: one file with no script, which loads nothing. Browsers save it under its title. */
export const renderPrintDocument = (content: ReportContent, fonts: PrintFonts): string => {
    const keyFrames = content.keyFrames.map(({ jpegBase64, ...frame }) => ({
        ...frame,
        src: jpegUri(jpegBase64),
    }));
    return renderDocument(
        printTitle(content),
        inlineCode('style', fontFaces(fonts) + REPORT_STYLES + WIDE_STYLES + PRINT_STYLES),
        [masthead(content), reportSections({ ...content, keyFrames }, PAPER).map(section)],
    );
};
