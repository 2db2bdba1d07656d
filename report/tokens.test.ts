import { cross } from 'd3-array';

import { PALETTES } from './tokens';

// WCAG 2's relative luminance and contrast ratio.
const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, channel) => {
        const value = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
        return (
            total + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
        );
    }, 0);

const contrast = (...colours) => {
    const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
};

const PAIRS = [
    ...cross(['text', 'muted', 'accentText', 'danger', 'warning'], ['page', 'surface', 'raised']),
    ['accentText', 'accentSoft'],
    ['onAccent', 'accent'],
    ['onInverse', 'inverse'],
    ['onDanger', 'dangerFill'],
    ['onStage', 'onAccent'],
];

test.each(Object.entries(PALETTES))('all %s text has a contrast of 4.5', (_name, palette) => {
    expect(
        PAIRS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5),
    ).toEqual([]);
});
