import { range } from 'd3-array';

import { boxArea, clamp, type Box } from '../pose/geometry';
import type { FrameSource, Picture, PoseModels } from '../pose/models';
import type { Detection } from '../pose/skeleton';
import { describeBody, isSound } from './body';
import { certainLinks } from './links';
import { findCameraMove } from './pixels/camera';
import { changeBetween, isStill, signatureOf, sketchOf } from './pixels/change';
import { readLook } from './pixels/look';
import { findContent, toThumbnail, type Thumbnail } from './pixels/thumbnail';
import { STEP_SEC, type Glance, type ScanChunk, type ScanFrame, type ScanRequest } from './scan';
import { windowAround, worthWatching } from './window';

export const PICTURE_PX = 640;
export const THUMBNAIL_PX = 128;
const GLANCE_SEC = STEP_SEC / 3;
/** Asking a little late keeps rounding from giving the frame before. */
const NUDGE_SEC = 0.002;
/** The window keeps a place in view for this many steps after someone was last seen there. */
const MEMORY_STEPS = 3;
/** A change that may be a cut, after which the old window means nothing. */
const NEW_PICTURE = 0.3;
/** A second look pays when it is at most this share of the first one's area. */
const MUCH_CLOSER = 0.5;

const findPeople = async (
    models: PoseModels,
    picture: Picture,
    content: Box,
    recent: readonly ScanFrame[],
): Promise<Detection[]> => {
    const look = async (window: Box) =>
        (await models.findPeople(picture, window, 'quick')).filter(isSound);
    const watched = (people: Detection[]) => worthWatching(people.map(describeBody));
    if (recent.length > 0) {
        const places = recent.flatMap(({ people }) => watched(people));
        return look(windowAround(places, content));
    }
    const people = await look(content);
    const closer = windowAround(watched(people), content);
    return boxArea(closer) <= boxArea(content) * MUCH_CLOSER ? look(closer) : people;
};

/** Head to waist: captions seldom reach there. */
const upperBody = ({ box }: Detection, content: Box): Box => ({
    left: clamp(box.left, content.left, content.right),
    right: clamp(box.right, content.left, content.right),
    top: clamp(box.top),
    bottom: clamp((box.top + box.bottom) / 2),
});

/** The first pass over one chunk. It knows nothing of the pick, so every analysis of a video shares it. */
export const scanChunk = async (
    { startSec, endSec }: ScanRequest,
    source: FrameSource,
    models: PoseModels,
): Promise<ScanChunk> => {
    const { aspectRatio } = source;
    const frames: ScanFrame[] = [];
    const glances: Glance[] = [];
    let content: Box = { left: 0, top: 0, right: aspectRatio, bottom: 1 };
    let lastSketch: Thumbnail | null = null;
    let stepThumbnail: Thumbnail | null = null;
    let thumbnail: Thumbnail | null = null;
    let [dueSec, sceneStart, nextTrackId] = [startSec, 0, 0];

    const closeStep = () => {
        const step = frames.at(-1);
        if (!step || !stepThumbnail || !thumbnail || thumbnail === stepThumbnail) return;
        const boxes = step.people.map(({ box }) => box);
        const bodies = step.people.map((person) => upperBody(person, content));
        step.camera = findCameraMove(stepThumbnail, thumbnail, boxes);
        step.still = isStill(stepThumbnail, thumbnail, bodies.length > 0 ? bodies : [content]);
    };

    // The last glance is the next chunk's first, so no change falls between two chunks.
    const times = [...range(startSec, endSec - NUDGE_SEC, GLANCE_SEC), endSec];
    for await (const frame of source.framesAt(times.map((tSec) => tSec + NUDGE_SEC))) {
        const tSec = Math.max(startSec, frame.tSec);
        thumbnail = toThumbnail(frame.read(THUMBNAIL_PX));
        if (!lastSketch) content = findContent(thumbnail, aspectRatio);
        const sketch = sketchOf(thumbnail, content);
        if (lastSketch) {
            const change = changeBetween(lastSketch, sketch);
            glances.push({ tSec, change });
            if (change >= NEW_PICTURE) sceneStart = frames.length;
        }
        lastSketch = sketch;
        if (tSec <= dueSec - GLANCE_SEC + NUDGE_SEC || dueSec >= endSec - NUDGE_SEC) continue;
        if (tSec >= endSec) continue;
        while (dueSec - GLANCE_SEC + NUDGE_SEC < tSec) dueSec += STEP_SEC;

        closeStep();
        const picture = frame.read(PICTURE_PX);
        const recent = frames.slice(sceneStart).slice(-MEMORY_STEPS);
        const found = await findPeople(models, picture, content, recent);
        const { people: before = [], camera = null } = recent.at(-1) ?? {};
        const links = certainLinks(before.map(describeBody), found.map(describeBody), camera);
        frames.push({
            tSec,
            people: found.map((person, index) => ({
                ...person,
                trackId: before[links[index]]?.trackId ?? nextTrackId++,
                look: readLook(picture, content, person),
            })),
            signature: signatureOf(thumbnail, content),
            camera: null,
            still: false,
        });
        stepThumbnail = thumbnail;
    }
    closeStep();
    return { startSec, endSec, aspectRatio, content, frames, glances };
};
