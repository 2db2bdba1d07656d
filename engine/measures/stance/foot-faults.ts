import { z } from 'zod';

import { between } from '../../spans';
import { defineKind } from '../kind';
import { rangeOver } from '../range';
import { findRuns, findWindows, LOOK_SEC, middleItem, type FrameGroup } from '../runs';
import type { Measure, Scene } from '../scene';
import { leftAhead } from './forward';
import { settledSideViews } from './side-view';

/** In torso lengths: the rear foot this far past the lead foot, for this long. */
const CROSSED = { past: 0.3, leastSec: 0.15, mostSec: 1 };
const STEADY_SEC = 1;
/** Crossed feet look much like the models mistaking one leg for the other. */
const CLARITY = { sound: 0.8, square: 0.7, crossed: 0.45 };

/** `sound` is a window in range and side on: a chance to see either fault. */
export const footFaultKind = defineKind('foot_fault', z.enum(['sound', 'square', 'crossed']), {});

/** The feet change places and come back while the shoulders stay as they were. */
const findCrossings = (scene: Scene): FrameGroup[] => {
    const leads = settledSideViews(scene).map((view, index) => ({
        tSec: scene.frames[index].tSec,
        feet: view ? leftAhead(view.target, 'Ankle', view.forward).ahead : NaN,
        shoulders: view ? leftAhead(view.target, 'Shoulder', view.forward).ahead : NaN,
    }));
    const withShoulders = ({ feet, shoulders }: (typeof leads)[number]) =>
        feet * Math.sign(shoulders);
    const steady = (fromSec: number) => {
        const around = between(leads, fromSec, fromSec + STEADY_SEC);
        return (
            around.filter((lead) => withShoulders(lead) > CROSSED.past).length > around.length * 0.6
        );
    };
    return findRuns(
        scene.frames,
        (_, index) => withShoulders(leads[index]) < -CROSSED.past || null,
    ).filter(
        ({ startSec, endSec, seenSec, indexes }) =>
            indexes.length > 1 &&
            seenSec >= CROSSED.leastSec &&
            seenSec <= CROSSED.mostSec &&
            steady(startSec - STEADY_SEC) &&
            steady(endSec) &&
            new Set(
                between(leads, startSec - STEADY_SEC, endSec + STEADY_SEC).map(({ shoulders }) =>
                    Math.sign(shoulders),
                ),
            ).size === 1,
    );
};

export const footFaults: Measure = (scene) => {
    const { frames, stances } = scene;
    const found = {
        sound: findWindows(frames, (_, index) => !!stances[index].stance),
        square: findRuns(frames, (_, index) => stances[index].stance === 'square' || null),
        crossed: findCrossings(scene),
    };
    return (['sound', 'square', 'crossed'] as const).flatMap((value) =>
        found[value]
            .filter(({ indexes }) => rangeOver(scene, indexes))
            .map(({ startSec, indexes }) => {
                // Timed by its opening, so that two parts of a long video cannot both report it.
                const opening = indexes.filter((index) => frames[index].tSec < startSec + LOOK_SEC);
                const { tSec, identity } = frames[middleItem(opening)];
                return footFaultKind.write({
                    tSec,
                    value,
                    confidence: identity * CLARITY[value],
                    detail: {},
                });
            }),
    );
};
