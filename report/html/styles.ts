import { PALETTES, RADIUS, TYPE, type Palette, type TypeVariant } from '../tokens';

/** Sizes follow the root's font size, which is the reader's choice on screen and smaller on paper. */
export const rem = (points: number): string => `${points / 16}rem`;

export const font = (variant: TypeVariant): string => {
    const { size, line, weight, tracking } = TYPE[variant];
    return `font-size: ${rem(size)}; line-height: ${rem(line)}; font-weight: ${weight}; letter-spacing: ${rem(tracking)};`;
};

export const colours = (palette: Palette): string =>
    Object.entries(palette)
        .map(([role, colour]) => `--${role}: ${colour};`)
        .join('');

const paints = Object.keys(PALETTES.dark)
    .map(
        (role) =>
            `.fill-${role} { fill: var(--${role}); } .stroke-${role} { stroke: var(--${role}); }`,
    )
    .join('\n');

/** What the shared page and the PDF have in common. */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
[hidden] { display: none !important; }
body {
    ${font('body')}
    font-family: 'Inter Variable', Inter, system-ui, sans-serif;
    color: var(--text); background: var(--page); overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
}
b { font-weight: 600; }
h1 { ${font('display')} }
h2 { ${font('title')} padding: 2rem 0 0.25rem; }
h3 { ${font('label')} color: var(--muted); }
svg { display: block; flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
${paints}

.stack > * + *, .card > * + * { margin-top: 0.75rem; }
.quiet { ${font('caption')} color: var(--muted); }
.ends, .card header { display: flex; justify-content: space-between; align-items: baseline; gap: 0.75rem; }

.brand { ${font('heading')} display: flex; align-items: center; gap: 0.5rem; padding-bottom: 0.75rem; }
.brand svg { width: 1.75rem; height: 1.75rem; }
.facts { ${font('small')} color: var(--muted); margin-top: 0.25rem; }
.banner {
    ${font('label')} display: inline-block; padding: 0.5rem 0.875rem;
    border-radius: ${rem(RADIUS.tile)}; background: var(--surface); color: var(--muted); font-weight: 500;
}

.card, .note, .plain, figure { margin-top: 0.75rem; }
.card { padding: 1.25rem 1.375rem; border-radius: ${rem(RADIUS.card)}; background: var(--surface); }
.row { column-gap: 0.75rem; }
.row > *, .lead > .stack { flex: 1; min-width: 0; }
.claim { ${font('bodyStrong')} }
.lead { column-gap: 1.25rem; align-items: flex-start; }
.lead .claim { ${font('heading')} }
.top {
    --text: var(--onAccent); --muted: var(--onAccent); --line: #0a0a0a40;
    --accentSoft: var(--onAccent); --accentText: var(--onStage);
    background: var(--accent); color: var(--text);
}
.top .claim { ${font('figure')} }
.unseen { background: none; border: 1.5px dashed var(--faint); }
.plain { color: var(--muted); }
.plain b, .aside b, .figures b, .legend b { color: var(--text); }
.aside { ${font('small')} color: var(--muted); padding-left: 0.75rem; border-left: 2px solid var(--line); }
.aside b { display: block; }
.figures { ${font('caption')} display: flex; flex-wrap: wrap; gap: 0.5rem 1.5rem; color: var(--muted); }
.figures b { ${font('figure')} display: block; }

.badge { ${font('caption')} flex: none; font-weight: 600; }
.overall .badge, .badge:first-child { ${font('label')} }
.bars { margin-right: 0.25rem; }
.bars i { display: inline-block; width: 3px; height: 0.375rem; margin-right: 2px; border-radius: 1px; background: var(--line); }
.bars i + i { height: 0.5625rem; }
.bars i + i + i { height: 0.75rem; }
.bars .lit { background: var(--text); }

.chips { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; }
.captioned { ${font('small')} display: flex; flex-basis: 100%; align-items: center; gap: 0.75rem; }
.chip {
    font-family: inherit; ${font('label')} display: inline-block; flex: none; padding: 0.25rem 0.75rem;
    border: 0; border-radius: ${RADIUS.pill}px; background: var(--accentSoft); color: var(--accentText);
}

.lane { width: 100%; border-radius: ${rem(RADIUS.icon)}; overflow: hidden; }
.quiet + .lane, .card > .ends, .bar svg { margin-top: 0.25rem; }
.bar { ${font('small')} }
.bar svg { width: 100%; }
.bar b { text-align: right; }
.legend { ${font('caption')} display: flex; flex-wrap: wrap; gap: 0.5rem 1rem; color: var(--muted); }
.legend li { display: flex; align-items: center; gap: 0.375rem; }
.figure { width: 100%; max-width: 21rem; margin-left: auto; margin-right: auto; }

table { ${font('small')} width: 100%; border-collapse: collapse; }
th, td { padding: 0.4rem 0 0.4rem 0.625rem; text-align: right; font-weight: 400; }
th[scope='row'] { padding-left: 0; text-align: left; white-space: nowrap; }
thead th { ${font('caption')} }
thead, tfoot tr + tr { color: var(--muted); }
tbody tr, tfoot tr { border-top: 1px solid var(--raised); }
tfoot tr:first-child > * { font-weight: 600; border-top: 1px solid var(--faint); }

.frame { width: 100%; clip-path: inset(0 round ${rem(RADIUS.tile)}); background: var(--stage); }
.frame div { position: relative; width: fit-content; margin: auto; }
.frame img { display: block; max-width: 100%; max-height: 20rem; }
.frame svg { position: absolute; top: 0; width: 100%; height: 100%; }
.frames { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 0.75rem; }
figcaption { ${font('caption')} display: flex; align-items: center; gap: 0.5rem; margin-top: 0.5rem; }
.note { display: flex; align-items: baseline; gap: 0.75rem; padding: 0.75rem 1rem; border-radius: ${rem(RADIUS.tile)}; background: var(--surface); }
.note [dir] { flex: 1; min-width: 0; white-space: pre-wrap; unicode-bidi: plaintext; letter-spacing: 0; }
`;

/** For a wide column, or paper. */
export const WIDE_STYLES = `
.row, .lead { display: flex; }
.lead > .frame { width: 40%; margin-top: 0; }
.frames { grid-template-columns: repeat(4, minmax(0, 1fr)); }
`;
