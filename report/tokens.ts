/** The look, as values. The app, the PDF and the shared page all draw from these. */

const ACCENT = '#ff6a2b';

/** Roles that are the same in both themes. The stage is whatever shows video. */
const fixed = {
    accent: ACCENT,
    onAccent: '#0a0a0a',
    dangerFill: '#dc2626',
    onDanger: '#ffffff',
    stage: '#000000',
    onStage: '#ffffff',
    scrim: 'rgba(0, 0, 0, 0.66)',
};

const dark = {
    ...fixed,
    page: '#0a0a0a',
    surface: '#171717',
    raised: '#262626',
    line: '#404040',
    /** For marks in drawings. Too weak for text. */
    faint: '#737373',
    text: '#ffffff',
    muted: '#a3a3a3',
    inverse: '#ffffff',
    onInverse: '#0a0a0a',
    accentText: '#ff7d45',
    accentSoft: '#371d11',
    danger: '#f87171',
    warning: '#fbbf24',
};

export type Palette = typeof dark;
export type ColourRole = keyof Palette;

const light: Palette = {
    ...fixed,
    page: '#ffffff',
    surface: '#f5f5f5',
    raised: '#e7e7e7',
    line: '#d4d4d4',
    faint: '#8c8c8c',
    text: '#0a0a0a',
    muted: '#5e5e5e',
    inverse: '#0a0a0a',
    onInverse: '#ffffff',
    accentText: '#b03708',
    accentSoft: '#ffe6da',
    danger: '#b91c1c',
    warning: '#92400e',
};

export const PALETTES = { dark, light };

export const space = (units: number): number => units * 4;

export const RADIUS = { card: 32, tile: 16, icon: 8, pill: 999 } as const;

export const SIZE = {
    touch: 44,
    control: 56,
    sheet: 520,
    column: 680,
    wide: 1180,
    laptop: 900,
} as const;

export type FontWeight = 400 | 500 | 600 | 800;

export interface TypeStyle {
    size: number;
    line: number;
    weight: FontWeight;
    tracking: number;
}

export const TYPE = {
    display: { size: 34, line: 40, weight: 800, tracking: -0.9 },
    title: { size: 28, line: 34, weight: 800, tracking: -0.6 },
    figure: { size: 22, line: 28, weight: 800, tracking: -0.4 },
    heading: { size: 20, line: 26, weight: 800, tracking: -0.3 },
    subheading: { size: 18, line: 24, weight: 600, tracking: -0.2 },
    body: { size: 16, line: 24, weight: 400, tracking: -0.1 },
    bodyStrong: { size: 16, line: 22, weight: 600, tracking: -0.1 },
    small: { size: 14, line: 20, weight: 400, tracking: 0 },
    label: { size: 14, line: 20, weight: 600, tracking: 0 },
    caption: { size: 12, line: 16, weight: 500, tracking: 0 },
} satisfies Record<string, TypeStyle>;
export type TypeVariant = keyof typeof TYPE;
