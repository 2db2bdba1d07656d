import { maxIndex } from 'd3-array';

import { mapJoints } from '../pose/skeleton';
import { cutOutArms, hasArmOut, isArmPeak, lookAtArms } from './arms';

const [WIDTH, HEIGHT] = [200, 100];
const NECK = { x: 0.1, y: 0.3 };

/** Near the picture's left edge. `raised` runs from a hanging arm at 0 to a straight one at 1. */
const frameAt = (tSec, raised) => {
    const places = {
        leftHip: { y: 0.5 },
        rightHip: { y: 0.5 },
        rightElbow: { y: 0.42 },
        leftElbow: { y: 0.42 - 0.12 * raised },
        leftWrist: { x: 0.1 + 0.25 * raised },
    };
    const joints = mapJoints((name) => ({ ...NECK, score: 1, ...places[name] }));
    return { tSec, target: { coarse: { joints }, fine: null }, opponent: null };
};

/** A model that puts every joint on the brightest pixel. */
const readArms = async ({ data, width }) => {
    const at = Math.floor(maxIndex(data) / 4);
    return mapJoints(() => ({
        x: (at % width) / width,
        y: Math.floor(at / width) / width,
        score: 1,
    }));
};

const armsWithDotAt = (column, row) => {
    const [frame, data] = [frameAt(1, 1), new Uint8ClampedArray(4 * WIDTH * HEIGHT)];
    data[4 * (row * WIDTH + column)] = 255;
    const visits = [{ tSec: 1, target: frame.target.coarse }];
    return lookAtArms(cutOutArms(frame, { width: WIDTH, height: HEIGHT, data }, visits), {
        readArms,
    });
};

it('puts what the model found back where it lay in the picture', async () => {
    const { leftWrist } = await armsWithDotAt(13, 32);
    expect([leftWrist.x, leftWrist.y]).toEqual([expect.closeTo(0.13), expect.closeTo(0.32)]);
});

it("refuses someone else's shoulders", async () => {
    expect(await armsWithDotAt(30, 32)).toBeNull();
});

it('chooses the end of each punch, and no fidget of the guard', () => {
    const frames = [0, 0.2, 0, 0.7, 1, 0.6, 0.5, 0.9, 0].map((raised, at) =>
        frameAt(at / 15, raised),
    );
    const peaks = frames.filter((frame) => hasArmOut(frame) && isArmPeak(frame, frames));
    expect(peaks).toEqual([frames[4], frames[7]]);
});
