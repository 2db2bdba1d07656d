// Draws the icons, splash and favicon into assets/images. Run with `npx tsx scripts/draw-icons.ts`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ORANGE = '#ff6a2b';
const INK = '#0a0a0a';

/** The development build swaps the colours, so that the two apps differ on one home screen. */
const VARIANTS = { release: { ground: ORANGE, mark: INK }, dev: { ground: INK, mark: ORANGE } };

/** Two torn strips of hand tape make a T, with a play button cut out of the upper one. */
const mark = (colour: string, scale: number) => `
    <g fill="${colour}" fill-rule="evenodd" transform="scale(${scale}) translate(-2.5 0) skewX(-9)">
        <path d="M-31-30H33l-4 4.5 4 4.5-4 4.5 4 4.5-4 4.5 4 4.5H-31l4-4.5-4-4.5 4-4.5-4-4.5 4-4.5z
                 M-6.2-24.5 9-16.5-3.8-8.5z"/>
        <path d="M-11 0H13V33l-4-4-4 4-4-4-4 4-4-4-4 4z"/>
    </g>`;

const tile = (colour: string, radius = 0) =>
    `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${colour}"/>`;

const draw = (sidePx: number, shapes: string) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${sidePx}" height="${sidePx}">${shapes}</svg>`,
        ),
    );

const main = async () => {
    for (const [variant, colours] of Object.entries(VARIANTS)) {
        const images = {
            // The App Store refuses an icon with an alpha channel.
            icon: draw(1024, tile(colours.ground) + mark(colours.mark, 0.95)).removeAlpha(),
            // Android may mask all but the middle 61% of an adaptive icon.
            'adaptive-foreground': draw(1024, mark(colours.mark, 0.58)),
            'adaptive-background': draw(1024, tile(colours.ground)),
            splash: draw(1024, mark(ORANGE, 1)),
            favicon: draw(96, tile(colours.ground, 22) + mark(colours.mark, 1.1)),
        };
        const folder = path.join(__dirname, '../assets/images', variant);
        await mkdir(folder, { recursive: true });
        for (const [name, image] of Object.entries(images)) {
            await image.png({ palette: true }).toFile(path.join(folder, `${name}.png`));
        }
    }
};

void main();
