import { makeLens } from '~/test/bouts/camera/lens';
import type { Clip } from '~/test/bouts/clips/clip';
import { perform } from '~/test/bouts/perform';

import { makeCanvas } from './canvas';
import { drawFigure } from './figure';
import { KITS } from './kit';
import { drawRing } from './ring';
import { drawFloorShadow, shadeCreases } from './shadows';

/** Gives a clip's picture at any time, as RGB rows. */
export const makePainter = ({ script, camera }: Clip, width: number, height: number) => {
    const motion = perform(script);
    const canvas = makeCanvas(width, height, makeLens(camera));
    drawRing(canvas);
    const ring = canvas.pixels.slice();

    return (tSec: number): Buffer => {
        const { target, opponent } = motion.at(tSec);
        canvas.pixels.set(ring);
        canvas.depths.fill(Infinity);
        drawFloorShadow(canvas, target);
        drawFloorShadow(canvas, opponent);
        drawFigure(canvas, target, KITS.target);
        drawFigure(canvas, opponent, KITS.opponent);
        shadeCreases(canvas);
        return Buffer.copyBytesFrom(canvas.pixels);
    };
};
