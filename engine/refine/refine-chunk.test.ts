import { scriptVideo } from '~/test/pose/scripted-video';

import { between } from '../spans';
import { followFighters, planRefinement, summariseScan } from '../tracking';
import { refineChunk } from './refine-chunk';

const { source, models, tracker, setUp } = scriptVideo(
    {
        durationSec: 4,
        target: [
            { at: 0, footwork: 'planted' },
            { at: 0.7, strike: 'cross' },
        ],
        opponent: [
            { at: 0, footwork: 'planted' },
            { at: 3.1, strike: 'cross' },
        ],
    },
    { noise: 0 },
);

let plan;
beforeAll(async () => {
    const scan = await tracker.scan({ startSec: 0, endSec: 4 });
    plan = planRefinement(scan, followFighters([summariseScan(scan)], await setUp()));
});

const framesWith = async (changes = {}, stepChanges = {}) => {
    const steps = plan.steps.map((step) => ({ ...step, ...stepChanges }));
    return (await refineChunk({ ...plan, steps }, source, { ...models, ...changes })).frames;
};

it('looks 15 times a second where either fighter strikes, and 5 times elsewhere', async () => {
    const frames = await framesWith();
    expect(between(frames, 0.39, 0.79)).toHaveLength(6);
    expect(between(frames, 1.39, 1.99)).toHaveLength(3);
    expect(between(frames, 2.79, 3.19).filter(({ opponent }) => opponent)).toHaveLength(6);
});

it('keeps following a target whom the finding model has lost', async () => {
    const [frame] = between(await framesWith({ findPeople: async () => [] }), 0.65, 0.7);
    expect(frame.target.coarse).toBeNull();
    expect(frame.target.fine).not.toBeNull();
});

it('drops a close look that jumped to the opponent', async () => {
    const refine = (picture) => models.refine(picture, plan.steps[0].opponent.joints);
    const frames = await framesWith({ refine });
    expect(frames.length).toBeGreaterThan(20);
    expect(frames.filter(({ target }) => target.fine)).toEqual([]);
});

it.each([{ contact: 'ground' }, { target: null }])('looks at nothing with %o', async (step) => {
    expect(await framesWith({}, step)).toEqual([]);
});

it('expects nobody across a cut', async () => {
    expect(between(await framesWith({}, { afterCut: true }), 0.39, 0.79)).toHaveLength(2);
});
