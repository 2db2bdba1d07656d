import { STAGE_RATIO, standAt } from '~/test/pose/stage';

import { findPeopleToPick, findPickTime, personAtTap, surveyVideo } from '.';

const video = (spotsAt) => {
    const frameAt = (tSec) => ({
        tSec,
        read: () => ({
            tSec,
            width: 16,
            height: 9,
            data: new Uint8ClampedArray(16 * 9 * 4).fill(120),
        }),
    });
    const source = {
        aspectRatio: STAGE_RATIO,
        async *framesAt(times) {
            yield* times.map(frameAt);
        },
    };
    return {
        frameAt,
        source,
        models: { findPeople: async ({ tSec }) => spotsAt(tSec).map(standAt) },
    };
};

const pair = (more = {}) => [0.7, 1.1].map((x) => ({ x, ...more }));

const unlikely = async (spots, discipline = 'boxing', durationSec = 120) => {
    const { source, models } = video(() => spots);
    const { outlook } = await surveyVideo(durationSec, discipline, source, models);
    return Object.fromEntries(
        outlook.filter(({ likely }) => !likely).map(({ aspect, reason }) => [aspect, reason]),
    );
};

describe('the survey', () => {
    it('promises everything for two whole fighters, but not Stance without their feet', async () => {
        expect(await unlikely(pair())).toEqual({});
        expect(await unlikely(pair({ floor: 1.2 }))).toEqual({
            stance: expect.stringMatching(/feet/),
        });
    });

    it('promises only Clinch/Ground for a fight on the ground', async () => {
        expect(Object.keys(await unlikely(pair({ pose: 'lying' }), 'bjj'))).toEqual([
            'stance',
            'movement',
            'pressure',
        ]);
    });

    it.each([
        ['an empty room', [], 120],
        ['people who stand about', pair({ pose: 'hands_down' }), 120],
        ['a clip under 30 s', pair(), 29],
    ])('promises nothing for %s', async (_, spots, durationSec) => {
        expect(Object.keys(await unlikely(spots, 'boxing', durationSec))).toHaveLength(5);
    });
});

it('opens the pick on the first frame with the fighters clear of each other', async () => {
    const { source, models } = video((tSec) =>
        tSec < 20 ? [] : tSec < 40 ? [{ x: 0.9 }, { x: 0.95 }] : pair(),
    );
    expect(await findPickTime(100, source, models)).toBe(50);
});

describe('a pick frame', () => {
    const { frameAt, models } = video(() => [
        { x: 0.3, pose: 'hands_down' },
        { x: 0.8 },
        { x: 0.92 },
    ]);
    const find = () => findPeopleToPick(frameAt(3), STAGE_RATIO, models);

    it('boxes everyone once, the referee last', async () => {
        const middles = (await find()).map(({ box }) =>
            (((box[0] + box[2]) / 2) * STAGE_RATIO).toFixed(2),
        );
        expect(middles).toEqual(['0.80', '0.92', '0.30']);
    });

    it.each([
        ['a referee who stands back', { x: 1.4, pose: 'hands_down' }, 1],
        ['a distant spectator', { x: 0.9, torso: 0.05 }, 1],
        ['a fighter right behind', { x: 0.69 }, 1],
        ['a fighter across the ring', { x: 1.4 }, 2],
        ['a fighter with their hands down', { x: 1, pose: 'hands_down' }, 2],
    ])(
        'shows a second box only for someone who may be the opponent: %s',
        async (_, other, boxes) => {
            const { models } = video(() => [{ x: 0.6 }, other]);
            const find = (options) => findPeopleToPick(frameAt(3), STAGE_RATIO, models, options);
            expect(await find({ needsBoth: true })).toHaveLength(boxes);
            expect(await find()).toHaveLength(2);
        },
    );

    it.each([
        [null, 0],
        [{ score: 0.9 }, 1],
    ])('boxes a faint, upright shape only if the close look agrees: %j', async (fine, boxes) => {
        const shape = { ...standAt({ x: 1, pose: 'hands_down' }), score: 0.3 };
        const unsure = { findPeople: async () => [shape], refine: async () => fine };
        expect(await findPeopleToPick(frameAt(3), STAGE_RATIO, unsure)).toHaveLength(boxes);
    });

    it('boxes a lying fighter once, wherever each look puts their torso', async () => {
        const [one, shifted] = [1, 1.1].map((x) => standAt({ x, pose: 'lying' }));
        const twice = { findPeople: async () => [one, { ...shifted, box: one.box }] };
        expect(await findPeopleToPick(frameAt(3), STAGE_RATIO, twice)).toHaveLength(1);
    });

    it('gives a tap to the nearest chest, or to nobody', async () => {
        const people = await find();
        const tapped = [0.85, 0.87, 1.03, 1.5].map((x) =>
            people.indexOf(personAtTap(people, x / STAGE_RATIO, 0.5)),
        );
        expect(tapped).toEqual([0, 1, 1, -1]);
    });
});
