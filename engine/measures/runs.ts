import { groups, sum } from 'd3-array';

import type { Span } from '~/contract/time';

import type { FightFrame } from '../tracking/fight';

/** A window this long is one chance to observe a posture. */
export const LOOK_SEC = 2;

/** Frames of a scene, by index, so that the readings beside them can be looked up. */
export interface FrameGroup extends Span {
    indexes: number[];
    /** The time that its frames stand for. */
    seenSec: number;
}

export interface Run<Value> extends FrameGroup {
    value: Value;
}

export const middleItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(items.length / 2)];

const toGroup = (frames: readonly FightFrame[], indexes: number[]): FrameGroup => {
    const last = frames[indexes[indexes.length - 1]];
    return {
        indexes,
        startSec: frames[indexes[0]].tSec,
        endSec: last.tSec + last.spanSec,
        seenSec: sum(indexes, (index) => frames[index].spanSec),
    };
};

/** Stretches of one value. Unknown (`null`) or untracked time longer than `bridgeSec` ends a run. */
export const findRuns = <Value>(
    frames: readonly FightFrame[],
    valueAt: (frame: FightFrame, index: number) => Value | null,
    bridgeSec = 0.05,
): Run<Value>[] => {
    const runs: { value: Value; indexes: number[] }[] = [];
    let endSec = -Infinity;
    frames.forEach((frame, index) => {
        const value = valueAt(frame, index);
        if (value === null) return;
        const last = runs.at(-1);
        if (last && last.value === value && frame.tSec - endSec <= bridgeSec)
            last.indexes.push(index);
        else runs.push({ value, indexes: [index] });
        endSec = frame.tSec + frame.spanSec;
    });
    return runs.map(({ value, indexes }) => ({ value, ...toGroup(frames, indexes) }));
};

/** The frames that pass the test, in windows on a grid that is fixed to the video's clock. */
export const findWindows = (
    frames: readonly FightFrame[],
    counts: (frame: FightFrame, index: number) => boolean,
): FrameGroup[] =>
    groups(
        frames.flatMap((frame, index) => (counts(frame, index) ? [index] : [])),
        (index) => Math.floor(frames[index].tSec / LOOK_SEC),
    ).map(([, indexes]) => toGroup(frames, indexes));
