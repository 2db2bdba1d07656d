import type { Setup } from '~/contract/setup';
import { boxAround, clamp, type Box, type Point } from '~/engine/pose/geometry';
import type { FrameSource, Picture, PoseModels } from '~/engine/pose/models';
import { mapJoints, torsoCentre, type Skeleton } from '~/engine/pose/skeleton';
import type { PoseTracker } from '~/engine/pose/tracker';
import { isSamePerson } from '~/engine/refine/match';
import { refineChunk } from '~/engine/refine/refine-chunk';
import { findPeopleToPick, personAtTap, scanChunk } from '~/engine/tracking';

import { watch, type Viewing } from '../bouts/camera/watch';
import { perform } from '../bouts/perform';
import type { BoutScript } from '../bouts/script';

const SIZE = { width: 128, height: 72 };
const ASPECT_RATIO = SIZE.width / SIZE.height;
const FRAMES_PER_SEC = 30;
const [RED, BLUE, WHITE] = [0xff6060c0, 0xffc06060, 0xffffffff];
const GLOVE_RADIUS = 0.03;

const paintBackdrop = () =>
    new Uint32Array(SIZE.width * SIZE.height).map((_, at) => {
        const shade = Math.sin((at % SIZE.width) ** 1.3 / 20) * Math.cos(at / SIZE.width / 5);
        return 0xff000000 + 0x010101 * Math.round(128 + 20 * shade);
    });

const paintBox = (pixels: Uint32Array, { left, top, right, bottom }: Box, colour: number) => {
    const { width, height } = SIZE;
    const [from, to] = [left, right].map((x) => Math.round(clamp(x * height, 0, width)));
    for (let row = Math.round(clamp(top) * height); row < clamp(bottom) * height; row++)
        pixels.fill(colour, row * width + from, row * width + to);
};

const paintFigure = (pixels: Uint32Array, joints: Skeleton, colour: number) => {
    const around = (points: Point[]) =>
        boxAround(
            points.flatMap(({ x, y }) =>
                [-GLOVE_RADIUS, GLOVE_RADIUS].map((off) => ({ x: x + off, y: y + off })),
            ),
        );
    const { leftShoulder, rightShoulder, leftKnee, rightKnee, leftWrist, rightWrist } = joints;
    paintBox(pixels, around([leftShoulder, rightShoulder, leftKnee, rightKnee]), colour);
    for (const wrist of [leftWrist, rightWrist]) paintBox(pixels, around([wrist]), WHITE);
};

/** A scripted bout as a video of two blocks with gloves, and models that know their true poses. */
export const scriptVideo = (script: BoutScript, viewing?: Viewing) => {
    const seenAt = watch(perform(script), viewing);
    const backdrop = paintBackdrop();
    const shown = new WeakMap<Picture, ReturnType<typeof seenAt>>();
    const peopleOn = (picture: Picture) =>
        [shown.get(picture)?.target, shown.get(picture)?.opponent].flatMap((seen) => seen ?? []);

    const frameAt = (index: number) => {
        const seen = seenAt(index / FRAMES_PER_SEC);
        const pixels = backdrop.slice();
        if (seen.opponent) paintFigure(pixels, seen.opponent.joints, BLUE);
        if (seen.target) paintFigure(pixels, seen.target.joints, RED);
        const picture = { ...SIZE, data: new Uint8ClampedArray(pixels.buffer) };
        shown.set(picture, seen);
        return { tSec: index / FRAMES_PER_SEC, read: () => picture };
    };
    const source: FrameSource = {
        aspectRatio: ASPECT_RATIO,
        async *framesAt(times) {
            for (const index of new Set(times.map((tSec) => Math.floor(tSec * FRAMES_PER_SEC))))
                yield frameAt(index);
        },
    };
    const models: PoseModels = {
        findPeople: async (picture) => peopleOn(picture).map(({ coarse }) => coarse),
        // Nowhere near anyone's shoulders, so the second pass takes it for a miss.
        readArms: async () => mapJoints(() => ({ x: 0, y: 0, score: 0 })),
        refine: async (picture, rough) =>
            peopleOn(picture).find(({ fine }) => isSamePerson(fine.joints, rough))?.fine ?? null,
    };
    const tracker: PoseTracker = {
        lanes: 2,
        scan: (request) => scanChunk(request, source, models),
        refine: (plan) => refineChunk(plan, source, models),
    };

    /** The whole video as boxing, with the target tapped on its first frame. */
    const setUp = async (): Promise<Setup> => {
        const { target } = seenAt(0);
        const people = await findPeopleToPick(frameAt(0), ASPECT_RATIO, models);
        const chest = target && torsoCentre(target.joints);
        const pick = chest && personAtTap(people, chest.x / ASPECT_RATIO, chest.y);
        if (!pick) throw new Error('The target is not on the first frame.');
        const stretch = { startSec: 0, endSec: script.durationSec };
        return {
            discipline: 'boxing',
            stretch,
            rounds: null,
            pick,
            mirrored: false,
            corrections: [],
        };
    };
    return { source, models, tracker, setUp };
};
