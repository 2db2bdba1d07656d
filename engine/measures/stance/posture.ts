import { mean } from 'd3-array';

import type { Row } from '../kind';
import { findWindows, middleItem } from '../runs';
import type { Scene } from '../scene';
import { settledSideViews, type SideView } from './side-view';

const LEAST_SEEN_SEC = 0.5;

type Reading = Pick<Row<number>, 'tSec' | 'value' | 'confidence'>;

/** The median of a posture over some views, at the view that shows it. */
export const typicalPosture = (
    views: readonly (SideView | null)[],
    read: (view: SideView) => number | null,
): Reading | null => {
    const readings = views
        .flatMap((view) => {
            const value = view && read(view);
            return view && value !== null
                ? [{ tSec: view.tSec, value, confidence: view.confidence }]
                : [];
        })
        .sort((a, b) => a.value - b.value);
    if (readings.length * 2 <= views.length) return null;
    const confidence = mean(readings, (reading) => reading.confidence) ?? 0;
    return { ...middleItem(readings), confidence };
};

/** A posture at rest, once for each window that shows enough of it. */
export const postureWindows = (
    scene: Scene,
    read: (view: SideView) => number | null,
): Reading[] => {
    const views = settledSideViews(scene);
    return findWindows(scene.frames, (_, index) => !!views[index])
        .filter(({ seenSec }) => seenSec >= LEAST_SEEN_SEC)
        .flatMap(
            ({ indexes }) =>
                typicalPosture(
                    indexes.map((index) => views[index]),
                    read,
                ) ?? [],
        );
};
