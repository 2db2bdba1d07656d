import { range } from 'd3-array';

import { stage, STAGE_RATIO, standAt } from '~/test/pose/stage';

import { scanChunk, scanRequests, summariseScan } from '.';
import { findCuts } from './cuts';

const [WIDTH, HEIGHT] = [128, 72];
const WALL = 1024;

/** A wide backdrop of smooth random patches, as brightness by pixel. */
const backdrop = (seed) => {
    const knot = (x, y) => Math.abs(Math.sin(x * 127.1 + y * 311.7 + seed * 74.7) * 43758.5) % 1;
    const smooth = (x, y) => {
        const [column, row] = [Math.floor(x), Math.floor(y)];
        const along = (at) => knot(column, at) * (1 - (x % 1)) + knot(column + 1, at) * (x % 1);
        return along(row) * (1 - (y % 1)) + along(row + 1) * (y % 1);
    };
    const wall = new Float32Array(WALL * HEIGHT).map((_, at) => {
        const [x, y] = [at % WALL, Math.floor(at / WALL)];
        return 20 + 140 * smooth(x / 12, y / 8) + 50 * smooth(x / 3, y / 3);
    });
    return (x, y) => wall[y * WALL + (x | 0)];
};
const [hall, gym] = [backdrop(1), backdrop(2)];

/** Scans 6 s of video, given what paints each frame. */
const scan = async (paintFrame, { people = [], framesPerSec = 30 } = {}) => {
    const windows = [];
    const source = {
        aspectRatio: STAGE_RATIO,
        async *framesAt(times) {
            for (const index of new Set(times.map((tSec) => Math.floor(tSec * framesPerSec)))) {
                const [paint, data] = [
                    paintFrame(index),
                    new Uint8ClampedArray(WIDTH * HEIGHT * 4),
                ];
                for (let at = 0; at < WIDTH * HEIGHT; at++) {
                    data[at * 4] = data[at * 4 + 1] = data[at * 4 + 2] = paint(at % WIDTH, at >> 7);
                }
                yield {
                    tSec: index / framesPerSec,
                    read: () => ({ width: WIDTH, height: HEIGHT, data }),
                };
            }
        },
    };
    const findPeople = async (_, window) => {
        windows.push(window);
        return people;
    };
    const chunks = [];
    for (const request of scanRequests({ durationSec: 6 }, setupOf({ startSec: 0, endSec: 6 }))) {
        chunks.push(summariseScan(await scanChunk(request, source, { findPeople })));
    }
    const steps = chunks.flatMap((chunk) => chunk.steps);
    return {
        steps,
        windows,
        cuts: findCuts(
            chunks.flatMap(({ glances }) => glances),
            steps,
        ),
    };
};

const setupOf = (stretch, more = {}) => ({
    ...stage([{ kit: [0, 0, 0], at: () => ({ x: 1 }) }], { durationSec: 0 }).setup,
    stretch,
    ...more,
});

describe('cuts', () => {
    it.each([50, 120])('finds one at frame %d, also between two chunks', async (at) => {
        const { cuts } = await scan((frame) => (frame < at ? hall : gym));
        expect(cuts).toEqual([expect.closeTo(at / 30, 2)]);
    });

    it('finds a dissolve once, at its middle', async () => {
        const { cuts } = await scan((frame) => {
            const share = Math.min(1, Math.max(0, (frame - 75) / 30));
            return (x, y) => hall(x, y) * (1 - share) + gym(x, y) * share;
        });
        expect(cuts).toEqual([3]);
    });

    it.each([
        ['white flashes', (frame) => (frame % 60 === 0 ? () => 255 : (x, y) => hall(x + frame, y))],
        ['a jump in exposure', (frame) => (x, y) => hall(x, y) * (frame < 70 ? 1 : 0.6)],
        [
            'a whip pan',
            (frame) => (x, y) => hall(x + 14 * Math.min(12, Math.max(0, frame - 70)), y),
        ],
    ])('finds none in %s', async (_, paintFrame) => {
        expect((await scan(paintFrame)).cuts).toEqual([]);
    });
});

it('reads a pan from the background, and nothing from a blank one', async () => {
    const { steps } = await scan((frame) =>
        frame < 120 ? (x, y) => hall(x + frame, y) : () => 90,
    );
    expect(steps[5].camera.shift).toEqual({
        x: expect.closeTo(-6 / HEIGHT, 2),
        y: expect.closeTo(0, 2),
    });
    expect(steps[25].camera).toBeNull();
});

it('calls a picture still only while the people are, whatever a caption does', async () => {
    const paintFrame = (frame) => (x, y) => hall(x + (y > 64 || frame < 60 ? frame : 60), y);
    const { steps } = await scan(paintFrame, { people: [standAt({ x: 0.8 })] });
    expect(steps.map(({ still }) => still)).toEqual(range(30).map((step) => step >= 10));
});

it('looks inside black bars, and then close to small fighters', async () => {
    const people = [0.8, 0.95].map((x) => standAt({ x, torso: 0.06 }));
    const { windows } = await scan(() => (x, y) => (x < 16 || x >= 112 ? 0 : hall(x, y)), {
        people,
    });
    expect(windows[0].left).toBeCloseTo(16 / HEIGHT);
    expect(windows.at(-1).bottom - windows.at(-1).top).toBeLessThan(0.5);
});

it.each([12, 25, 29.97])(
    'takes five steps a second at %d frames a second',
    async (framesPerSec) => {
        const broken = { ...standAt({ x: 1 }), score: NaN };
        const { steps } = await scan(() => hall, { framesPerSec, people: [broken] });
        expect(steps).toHaveLength(30);
        expect(steps.flatMap(({ figures }) => figures)).toEqual([]);
    },
);

it('asks for the rounds and the pick on a fixed grid, and for no rest', () => {
    const rounds = { firstBellSec: 10, roundSec: 30, restSec: 21 };
    const requests = scanRequests(
        { durationSec: 66 },
        setupOf({ startSec: 30, endSec: 66 }, { rounds }),
    );
    expect(requests.map(({ startSec }) => startSec)).toEqual([0, 28, 32, 36, 60, 64]);
    expect(requests.at(-1).endSec).toBe(66);
});
