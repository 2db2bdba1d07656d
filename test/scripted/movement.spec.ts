import { SAMPLE_CLIP } from '../bouts/clips/sample';
import { STANCE_CLIP } from '../bouts/clips/stance';
import { expect, test } from './fixture';

const valuesOf = ({ measurements }, kind) =>
    measurements.filter((row) => row.kind === kind).map(({ value }) => value);

test('each answer to pressure is read from the pixels', async ({ analyse }) => {
    expect(valuesOf(await analyse(SAMPLE_CLIP), 'pressure_answer').join(' ')).toBe(
        'back back back counter back angle back back',
    );
});

test('each chip of a straight retreat is at the start of one', async ({ analyse }) => {
    const { findings } = await analyse(SAMPLE_CLIP);
    const { text, timestamps } = findings.find(({ id }) => id === 'movement.straight_retreats');
    const scripted = SAMPLE_CLIP.script.target.filter(({ go }) => go === 'back');
    expect(text).toContain('straight line: 6 of 6');
    expect(timestamps.toSorted((a, b) => a - b)).toEqual(
        scripted.map(({ at }) => expect.closeTo(at, 0)),
    );
});

test('bouncing and stepping on the spot are no moves', async ({ analyse }) => {
    expect(valuesOf(await analyse(STANCE_CLIP), 'move')).toEqual([]);
});
