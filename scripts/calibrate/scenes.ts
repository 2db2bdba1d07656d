import { range } from 'd3-array';

import type { Region } from '~/analyser/models/crop';
import type { Picture } from '~/engine/pose/models';
import { makeLens } from '~/test/bouts/camera/lens';
import { MUAY_THAI_CLIP } from '~/test/bouts/clips/muay-thai';
import { perform } from '~/test/bouts/perform';
import { mix, scale } from '~/test/bouts/vector';

import { makeLuck, type Luck } from '../lib/luck';
import { boundsOf, makeCanvas, setPixel, type Canvas, type Colour } from '../render-bouts/canvas';
import { drawFigure } from '../render-bouts/figure';
import { KITS } from '../render-bouts/kit';
import { drawRing } from '../render-bouts/ring';
import { shadeCreases } from '../render-bouts/shadows';

const MOTION = perform(MUAY_THAI_CLIP.script);

const anyColour = ({ between }: Luck, vividness: number): Colour => {
    const [grey, level] = [between(0, 255), () => between(0, 255)];
    return mix([grey, grey, grey], [level(), level(), level()], vividness);
};

/** Overlapping shapes, many small and a few large, have much the statistics of a photograph. */
const drawClutter = (canvas: Canvas, luck: Luck) => {
    const { width, height } = canvas;
    const vividness = luck.between(0.1, 0.8);
    for (let left = 2000 ** luck.between(0, 1); left > 0; left--) {
        const radius = (0.008 * height) / luck.between(0.0005, 1) ** 0.5;
        const [x, y] = [luck.between(0, width), luck.between(0, height)];
        const [stretch, round] = [Math.exp(luck.normal()), luck.chance(0.5)];
        const patch = { x, y, radiusX: radius * stretch, radiusY: radius / stretch };
        const [bounds, colour] = [boundsOf(canvas, patch), anyColour(luck, vividness)];
        for (const row of range(bounds.top, bounds.bottom)) {
            for (const column of range(bounds.left, bounds.right)) {
                const [across, down] = [(column - x) / patch.radiusX, (row - y) / patch.radiusY];
                if (!round || Math.hypot(across, down) < 1)
                    setPixel(canvas, row * width + column, colour, 1 - 0.2 * down);
            }
        }
    }
};

/** With a camera's faults: too dark or bright, hazy, tinted and grainy. */
const photograph = ({ width, height, pixels }: Canvas, { between }: Luck): Picture => {
    const [exposure, haze, grain] = [between(0.5, 1.4), between(-30, 30), between(0, 1) ** 3 * 12];
    const gains = range(3).map(() => exposure * between(0.85, 1.15));
    const data = new Uint8ClampedArray(width * height * 4);
    pixels.forEach((level, at) => {
        data[at + Math.floor(at / 3)] = level * gains[at % 3] + haze + between(-grain, grain);
    });
    return { width, height, data };
};

/** Two drawn fighters in a random setting, and a square around one, as loose or tight as a model may get. */
export const drawScene = (seed: number): { picture: Picture; square: Region } => {
    const luck = makeLuck(seed);
    const height = luck.oneOf([180, 270, 360, 540]);
    const lens = makeLens(MUAY_THAI_CLIP.camera);
    const canvas = makeCanvas((height * 16) / 9, height, lens);
    drawRing(canvas);
    drawClutter(canvas, luck);
    canvas.depths.fill(Infinity);
    const { target, opponent } = MOTION.at(luck.between(0, MUAY_THAI_CLIP.script.durationSec));
    for (const body of [target, opponent]) {
        const skin = scale(KITS.target.skin, luck.between(0.3, 1.05));
        drawFigure(canvas, body, { skin, corner: anyColour(luck, luck.between(0, 1.5)) });
    }
    shadeCreases(canvas);

    const { leftHip, rightShoulder } = luck.oneOf([target, opponent]);
    const { x, y, metre } = lens.project(mix(leftHip, rightShoulder, luck.between(0, 0.7)), 0);
    const side = metre * luck.between(1.1, 3.2);
    return {
        picture: photograph(canvas, luck),
        square: { centre: { x, y }, width: side, height: side, turn: 0.15 * luck.normal() },
    };
};
