import { sum } from 'd3-array';

import { scenesOf } from '~/test/bouts/scenes';

import { CLINCH_GROUND_MEASURES } from '.';
import { clinchEntryKind } from './clinch-entries';
import { clinchKind, groundKind } from './contact-time';
import { takedownKind } from './takedowns';

const measure = (script, { change = (frame) => frame, ...filming } = {}) => {
    const scenes = scenesOf(
        { durationSec: 8, target: [], ...script },
        { discipline: 'mma', noise: 0.04, framesPerSec: 5, ...filming },
    );
    const all = scenes.flatMap((scene) =>
        CLINCH_GROUND_MEASURES.flatMap((each) =>
            each({ ...scene, frames: scene.frames.map(change) }),
        ),
    );
    const rows = ({ name }) => all.filter(({ kind }) => kind === name);
    return {
        values: (kind) => rows(kind).map(({ value }) => value),
        seconds: (kind) => sum(rows(kind), ({ detail }) => detail.seenSec),
    };
};

const hold = (grapple, at = 2, sec = 4) => ({ at, grapple, sec });

describe('a clinch', () => {
    it.each(['target', 'opponent'])('is begun by the %s who closes the distance', (who) => {
        const { values, seconds } = measure({ [who]: [hold('clinch')] }, { framesPerSec: 15 });
        expect(values(clinchEntryKind)).toEqual([who]);
        expect(seconds(clinchKind)).toBeCloseTo(4, 0);
    });

    it('is begun by nobody in particular when the camera’s motion is unknown', () => {
        const { values } = measure({ target: [hold('clinch')] }, { plainBackground: true });
        expect(values(clinchEntryKind)).toEqual(['unclear']);
    });

    it('does not begin again after a cut or a moment apart', () => {
        const target = [hold('clinch', 2, 2), hold('clinch', 4.4, 3)];
        expect(measure({ target }, { cuts: [6] }).values(clinchEntryKind)).toHaveLength(1);
    });
});

describe('the ground', () => {
    it.each([
        ['target', 'takedown', 'top'],
        ['opponent', 'takedown', 'bottom'],
        ['target', 'pull_down', 'bottom'],
    ])('after the %s’s %s has the target at the %s', (who, grapple, position) => {
        const { values } = measure({ [who]: [hold(grapple)] });
        expect(values(takedownKind)).toEqual([position]);
        expect(values(groundKind)).toEqual([position, position]);
    });

    it.each([
        ['the two are seen as one', (frame) => ({ ...frame, opponent: null })],
        ['they may have been mixed up', (frame) => ({ ...frame, identity: 0.6 })],
    ])('is still ground time, with no position, when %s', (_, change) => {
        const { values, seconds } = measure({ target: [hold('takedown')] }, { change });
        expect(values(groundKind)).toEqual(['unclear', 'unclear']);
        expect(seconds(groundKind)).toBeCloseTo(4, 0);
    });

    it('holds no takedown in a video that starts there', () => {
        expect(measure({ target: [hold('takedown', 0)] }).values(takedownKind)).toEqual([]);
    });
});

it.each([
    ['boxing', 0, 0],
    ['muay_thai', 2, 0],
    ['mma', 2, 3],
])('%s counts %d s of clinch and %d s of ground', (discipline, clinchSec, groundSec) => {
    const { seconds } = measure(
        { target: [hold('clinch', 2, 2), hold('takedown', 4, 3)] },
        { discipline },
    );
    expect([seconds(clinchKind), seconds(groundKind)]).toEqual([clinchSec, groundSec]);
});
