import type { Contact } from '~/engine/tracking/fight';

import type { Who } from '../motion';
import { isGrapple, type BoutScript } from '../script';
import { blend, turned, type Pose } from './pose';
import { plateau } from './timing';

const SQUARED = { hipsFace: turned(0), chestFaces: turned(0) };

const CLINCHED: Partial<Pose> = {
    ...SQUARED,
    spine: [0.28, 1, 0.14],
    leftWrist: [0.36, 0.1, -0.2],
    rightWrist: [0.36, 0.02, 0.04],
};

const ON_TOP: Partial<Pose> = {
    ...SQUARED,
    hip: [0.15, 0.48, 0],
    spine: [1, 0.4, 0],
    leftWrist: [0.25, -0.38, -0.2],
    rightWrist: [0.25, -0.38, 0.2],
    leftElbowPoints: [-1, 0, -0.5],
    rightElbowPoints: [-1, 0, 0.5],
    leftAnkle: [-0.15, 0.08, -0.2],
    rightAnkle: [-0.15, 0.08, 0.2],
    leftToesPoint: [-1, -0.2, 0],
    rightToesPoint: [-1, -0.2, 0],
};

const UNDERNEATH: Partial<Pose> = {
    ...SQUARED,
    hip: [0.05, 0.13, 0],
    spine: [-1, 0.06, 0],
    leftWrist: [0.15, 0.35, -0.15],
    rightWrist: [0.15, 0.35, 0.15],
    leftElbowPoints: [1, 0, -0.5],
    rightElbowPoints: [1, 0, 0.5],
    leftAnkle: [0.62, 0.1, -0.36],
    rightAnkle: [0.62, 0.1, 0.36],
    leftKneePoints: [0, 1, -0.4],
    rightKneePoints: [0, 1, 0.4],
};

const TAKE_HOLD_SEC = 0.4;

export interface Grapple {
    startSec: number;
    endSec: number;
    contact: Exclude<Contact, 'apart'>;
    begunBy: Who;
    /** `null` in a clinch. */
    onTop: Who | null;
}

export const otherFigure = (who: Who): Who => (who === 'target' ? 'opponent' : 'target');

export const listGrapples = (script: BoutScript): Grapple[] =>
    (['target', 'opponent'] as const)
        .flatMap((who) =>
            (script[who] ?? []).filter(isGrapple).map(({ at, sec, grapple }): Grapple => ({
                startSec: at,
                endSec: at + sec,
                contact: grapple === 'clinch' ? 'clinch' : 'ground',
                begunBy: who,
                onTop: { clinch: null, takedown: who, pull_down: otherFigure(who) }[grapple],
            })),
        )
        .sort((a, b) => a.startSec - b.startSec);

export const takeHold = (rest: Pose, grapples: Grapple[], who: Who, tSec: number): Pose =>
    grapples.reduce((pose, { startSec, endSec, onTop }) => {
        const held = onTop === null ? CLINCHED : onTop === who ? ON_TOP : UNDERNEATH;
        return blend(pose, held, plateau(tSec, startSec, endSec, TAKE_HOLD_SEC));
    }, rest);
