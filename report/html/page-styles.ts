import { PALETTES, RADIUS, SIZE } from '../tokens';
import { colours, font, rem, REPORT_STYLES, WIDE_STYLES } from './styles';

export const PAGE_STYLES = `
:root { ${colours(PALETTES.dark)} color-scheme: dark; }
@media (prefers-color-scheme: light), print { :root { ${colours(PALETTES.light)} color-scheme: light; } }
${REPORT_STYLES}
body { max-width: ${rem(SIZE.column)}; margin: 0 auto; padding: 0 1rem; }
main { min-width: 0; padding-bottom: 3rem; }
.masthead { padding: 1.25rem 0 1rem; }
.masthead h1 { ${font('title')} }
.frame { aspect-ratio: auto 16 / 9; }
h2 { ${font('figure')} }
.scrolls { overflow-x: auto; }

/* The video and the tabs stay in sight, so that a chip plays where the reader can see it. */
.pinned { position: sticky; top: 0; z-index: 1; margin: 0 -1rem; background: var(--page); }
video { display: block; width: 100%; height: auto; max-height: 36vh; background: var(--stage); }
.controls { display: flex; align-items: flex-start; border-bottom: 1px solid var(--raised); }
.speed {
    font-family: inherit; ${font('caption')} flex: none; width: 4rem; margin: 0.5rem 1rem 0 0.5rem;
    border: 0; border-radius: ${rem(RADIUS.tile)}; background: var(--raised); color: var(--muted);
}
.speed b { display: block; color: var(--text); }
.notice { ${font('small')} padding: 0.875rem 1rem; border-radius: ${rem(RADIUS.tile)}; border: 1px solid var(--line); color: var(--muted); }
.notice b { ${font('bodyStrong')} display: block; color: var(--text); }

nav { display: flex; flex: 1; padding: 0.5rem 1rem; overflow-x: auto; scrollbar-width: none; }
nav a, summary { ${font('label')} color: var(--muted); }
nav a, summary, button.chip {
    display: flex; flex: none; align-items: center; gap: 0.375rem; padding: 0 0.875rem;
    border-radius: ${RADIUS.pill}px; text-decoration: none;
}
nav [aria-current='true'] { background: var(--inverse); color: var(--onInverse); }
nav a, summary, button { min-height: ${SIZE.touch}px; cursor: pointer; -webkit-tap-highlight-color: transparent; }
nav a:active, summary:active, button:active { opacity: 0.6; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
button.chip:enabled::before { content: ''; width: 0.5rem; height: 0.625rem; background: currentColor; clip-path: polygon(0 0, 100% 50%, 0 100%); }
button:disabled { cursor: default; }
summary { background: var(--raised); color: var(--text); }
summary::-webkit-details-marker { display: none; }
details[open] { flex-basis: 100%; }
details[open] summary { width: max-content; margin-bottom: 0.5rem; }

.gone { display: grid; min-height: 90vh; place-content: center; justify-items: center; text-align: center; }
.gone h1 { ${font('title')} }

@media (min-width: ${SIZE.laptop}px), (orientation: landscape) and (min-width: 560px) {
    body {
        display: grid; grid-template: auto 1fr / minmax(0, 5fr) minmax(0, 6fr); column-gap: 2rem;
        max-width: ${rem(SIZE.wide + 260)}; padding: 0 2rem;
    }
    main { grid-area: 1 / 2 / 3; }
    main.gone { grid-column: 1 / 3; }
    .masthead { padding-top: 2rem; }
    .masthead h1 { ${font('display')} }
    .pinned { top: 1rem; align-self: start; margin: 0; }
    video { max-height: 60vh; border-radius: ${rem(RADIUS.tile)}; }
    .controls { margin-top: 0.25rem; border: 0; }
    .speed { margin-right: 0; }
    nav { padding: 0.5rem 0; }
}
@media (min-width: ${SIZE.laptop}px) and (min-height: 500px) { nav { flex-wrap: wrap; } }
@media (min-width: 1340px) { ${WIDE_STYLES} }
@media print { .pinned { display: none; } body { display: block; } }
`;
