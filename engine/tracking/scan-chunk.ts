import { range } from 'd3-array';

import { boxArea, clamp, type Box } from '../pose/geometry';
import type { FrameSource, PoseModels } from '../pose/models';
import type { Detection } from '../pose/skeleton';
import { describeBody, isSound } from './body';
import { certainLinks } from './links';
import { findCameraMove } from './pixels/camera';
import { compareGlances, isStill, OTHER_PICTURE, signatureOf } from './pixels/change';
import { readLook } from './pixels/look';
import { findContent, toThumbnail, type Thumbnail } from './pixels/thumbnail';
import { STEP_SEC, type Glance, type ScanChunk, type ScanFrame, type ScanRequest } from './scan';
import { closerWindow, nextWindow } from './window';

export const PICTURE_PX = 640;
export const THUMBNAIL_PX = 128;
const GLANCE_SEC = STEP_SEC / 3;
/** Asking a little late keeps rounding from giving the frame before. */
const NUDGE_SEC = 0.002;

/** Head to waist: captions seldom reach there. */
const upperBody = ({ box }: Detection, content: Box): Box => ({
    left: clamp(box.left, content.left, content.right),
    right: clamp(box.right, content.left, content.right),
    top: clamp(box.top),
    bottom: clamp((box.top + box.bottom) / 2),
});

type Seen = Omit<ScanFrame, 'camera' | 'still'> & { thumbnail: Thumbnail };

/** Adds to each frame what happens between it and the next. */
const withMotion = (seen: readonly Seen[], last: Thumbnail, content: Box): ScanFrame[] => {
    // Held against the picture at which stillness began, so that slow movement adds up.
    let stillSince: Thumbnail | null = null;
    return seen.map(({ thumbnail, ...frame }, index) => {
        const next = seen[index + 1]?.thumbnail ?? last;
        const bodies = frame.people.map((person) => upperBody(person, content));
        const still = isStill(
            stillSince ?? thumbnail,
            next,
            bodies.length > 0 ? bodies : [content],
        );
        stillSince = still ? (stillSince ?? thumbnail) : null;
        const boxes = frame.people.map(({ box }) => box);
        return { ...frame, still, camera: findCameraMove(thumbnail, next, boxes) };
    });
};

/** The first pass over one chunk. It knows nothing of the pick, so every analysis of a video shares it. */
export const scanChunk = async (
    { startSec, endSec }: ScanRequest,
    source: FrameSource,
    models: PoseModels,
): Promise<ScanChunk> => {
    const { aspectRatio } = source;
    const seen: Seen[] = [];
    const glances: Glance[] = [];
    let content: Box = { left: 0, top: 0, right: aspectRatio, bottom: 1 };
    let last: Thumbnail | null = null;
    let [lastStep, sceneStart, nextTrackId] = [-1, 0, 0];
    const bodiesOf = (people: Detection[]) => people.map((person) => describeBody(person, content));

    // The last glance is the next chunk's first, so no change falls between two chunks.
    const times = [...range(startSec, endSec - NUDGE_SEC, GLANCE_SEC), endSec];
    for await (const frame of source.framesAt(times.map((tSec) => tSec + NUDGE_SEC))) {
        const tSec = Math.max(startSec, frame.tSec);
        const thumbnail = toThumbnail(frame.read(THUMBNAIL_PX));
        const glance = last && { tSec, ...compareGlances(last, thumbnail, content) };
        if (glance) glances.push(glance);
        if (glance && glance.change >= OTHER_PICTURE) sceneStart = seen.length;
        last = thumbnail;

        // The frame that shows at a step's time may have begun up to a glance before it.
        const step = Math.floor((tSec - startSec + GLANCE_SEC - 2 * NUDGE_SEC) / STEP_SEC);
        if (step === lastStep || startSec + step * STEP_SEC >= endSec - 2 * NUDGE_SEC) continue;
        lastStep = step;

        const lit = findContent(thumbnail, aspectRatio);
        if (seen.length === 0 || boxArea(lit) > boxArea(content)) content = lit;
        const picture = frame.read(PICTURE_PX);
        const lookIn = async (window: Box) =>
            (await models.findPeople(picture, window, 'quick')).filter(isSound);
        const scene = seen.slice(sceneStart).map(({ people }) => bodiesOf(people));
        const first = await lookIn(nextWindow(scene, content));
        const closer = scene.length === 0 ? closerWindow(bodiesOf(first), content) : null;
        const found = closer ? await lookIn(closer) : first;
        const links = certainLinks(scene.at(-1) ?? [], bodiesOf(found), null);
        const people = found.map((person, index) => ({
            ...person,
            trackId: seen.at(-1)?.people[links[index]]?.trackId ?? nextTrackId++,
            look: readLook(picture, content, person),
        }));
        seen.push({ tSec, people, thumbnail, signature: signatureOf(thumbnail, content) });
    }
    const frames = last ? withMotion(seen, last, content) : [];
    return { startSec, endSec, aspectRatio, content, frames, glances };
};
