import sharp from 'sharp';

import type { Still } from '~/analyser/protocol/analyser';
import type { Moment, PicturePoint } from '~/engine/track/moment';

const COLUMNS = 4;
const LIMB_COLOURS = { left: '#00e5ff', right: '#ff9100' } as const;
const LIMB = ['Wrist', 'Elbow', 'Shoulder', 'Hip', 'Knee', 'Ankle'] as const;

interface Tile {
    still: Still;
    caption: string;
    moment: Moment | undefined;
    /** Where the labels put the target's chest. */
    chest: PicturePoint | undefined;
}

const drawOverlay = ({ still: { width, height }, caption, moment, chest }: Tile): string => {
    const at = ([x, y]: PicturePoint) => `${x * width},${y * height}`;
    const line = (points: PicturePoint[], colour: string, thickness = 2) =>
        `<polyline points="${points.map(at).join(' ')}" fill="none" stroke="${colour}" stroke-width="${thickness}" stroke-linecap="round"/>`;
    const bones = (['left', 'right'] as const).flatMap((side) =>
        LIMB.slice(1).map((part, index) => {
            const [from, to] = [LIMB[index], part].map((end) => moment?.joints[`${side}${end}`]);
            return from && to ? line([from, to], LIMB_COLOURS[side]) : '';
        }),
    );
    const [left, top, right, bottom] = moment?.box ?? [0, 0, 0, 0];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect x="${left * width}" y="${top * height}" width="${(right - left) * width}" height="${(bottom - top) * height}" fill="none" stroke="#76ff03"/>
        ${bones.join('')}${chest ? line([chest, chest], '#ff00ff', 9) : ''}
        <rect width="${width}" height="18" fill-opacity="0.7"/>
        <text x="4" y="13" font-family="sans-serif" font-size="11" fill="#fff">${caption.replace(/[<&]/g, ' ')}</text>
    </svg>`;
};

/** Frames of one video in a grid, each with the target's box and skeleton. Left limbs are blue. */
export const writeContactSheet = async (file: string, tiles: Tile[]): Promise<void> => {
    const { width, height } = tiles[0].still;
    const layers = tiles.flatMap((tile, index) =>
        [Buffer.from(tile.still.jpegBase64, 'base64'), Buffer.from(drawOverlay(tile))].map(
            (input) => ({
                input,
                left: (index % COLUMNS) * width,
                top: Math.floor(index / COLUMNS) * height,
            }),
        ),
    );
    const size = {
        width: Math.min(COLUMNS, tiles.length) * width,
        height: Math.ceil(tiles.length / COLUMNS) * height,
    };
    await sharp({ create: { ...size, channels: 3, background: '#000' } })
        .composite(layers)
        .toFile(file);
};
