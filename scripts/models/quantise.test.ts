import { least, median, range } from 'd3-array';

import { createModels } from '~/analyser/models/create-models';
import { loadNetwork } from '~/analyser/models/network';
import { distance } from '~/engine/pose/geometry';
import { JOINT_NAMES, mapJoints, torsoLength } from '~/engine/pose/skeleton';
import { makeLens } from '~/test/bouts/camera/lens';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { perform } from '~/test/bouts/perform';

import { startLiteRtInNode } from '../lib/node-litert';
import { makePainter } from '../render-bouts/frames';
import { readLevels } from './kept-levels';
import { makeModelFiles, readerOf } from './networks';
import { quantise } from './quantise';

const HEIGHT = 320;
const LIMBS = JOINT_NAMES.slice(JOINT_NAMES.indexOf('leftShoulder'));

/** Frames of a bout that the levels were not measured on, with the target in the middle. */
const film = (aspectRatio) => {
    const motion = perform(SAMPLE_CLIP.script);
    return range(1, 30, 7).map((tSec) => {
        const { target } = motion.at(tSec);
        const { x } = makeLens({ aspectRatio }).project(target.leftHip, 0);
        const camera = { aspectRatio, pan: () => x - aspectRatio / 2 };
        const width = HEIGHT * aspectRatio;
        const rgb = makePainter({ ...SAMPLE_CLIP, camera }, width, HEIGHT)(tSec);
        const data = new Uint8ClampedArray(width * HEIGHT * 4);
        rgb.forEach((level, at) => (data[at + Math.floor(at / 3)] = level));
        return {
            picture: { width, height: HEIGHT, data },
            whole: { left: 0, top: 0, right: aspectRatio, bottom: 1 },
            truth: mapJoints((name) => ({
                ...makeLens(camera).project(target[name], 0),
                score: 1,
            })),
        };
    });
};

const modelsWith = (adapt) => {
    const read = readerOf(makeModelFiles(adapt));
    return createModels(read, (name) => loadNetwork(read, name, 'wasm'));
};

const find = async (models, { picture, whole, truth }) => {
    const people = await models.findPeople(picture, whole, 'quick');
    return least(people, ({ joints }) => distance(joints.leftHip, truth.leftHip)).joints;
};
const refine = async (models, { picture, truth }) => (await models.refine(picture, truth)).joints;
const readArms = (models, { picture }) => models.readArms(picture);

const levels = readLevels();
let published, quantised;
beforeAll(async () => {
    // LiteRT warns that Node has no WebGPU.
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await startLiteRtInNode();
    published = modelsWith((graph) => graph);
    quantised = modelsWith((graph, family) => quantise(graph, levels[family]));
});

it.each([
    ['MultiPose', find, 1.6],
    ['MultiPose on a portrait picture', find, 0.6],
    ['BlazePose', refine, 1],
    ['Thunder', readArms, 1],
])('%s puts joints in eight bits where the published one does', async (_, look, aspectRatio) => {
    const [fromPublished, fromTruth] = [[], []];
    for (const frame of film(aspectRatio)) {
        const [exact, rounded] = [await look(published, frame), await look(quantised, frame)];
        const torsosFrom = (pose) =>
            LIMBS.map((name) => distance(rounded[name], pose[name]) / torsoLength(frame.truth));
        fromPublished.push(...torsosFrom(exact));
        fromTruth.push(...torsosFrom(frame.truth));
    }
    expect(median(fromPublished)).toBeLessThan(0.01);
    expect(median(fromTruth)).toBeLessThan(0.1);
});

it('refuses the levels of another model', () => {
    expect(() => makeModelFiles((graph) => quantise(graph, levels.thunder))).toThrow('calibrate');
});
