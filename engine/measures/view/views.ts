import type { View } from '~/contract/report';
import type { Span } from '~/contract/time';

import type { Fight, FightFrame } from '../../tracking/fight';
import { nearbyMeans } from '../../tracking/nearby';
import { facingOf } from '../range';
import { isSeen } from '../seen';

/** Each frame takes the view of most of this time on either side, so that flicker makes no rows. */
const STEADY_SEC = 0.5;

interface ViewSpan extends Span {
    view: View;
}

/** In the order in which they are named when several hold. */
const SHORTFALLS: [View, (frame: FightFrame) => boolean][] = [
    ['feet_out', ({ target: { joints } }) => ![joints.leftAnkle, joints.rightAnkle].every(isSeen)],
    [
        'hands_hidden',
        ({ target: { joints } }) => ![joints.leftWrist, joints.rightWrist].some(isSeen),
    ],
    ['bad_angle', (frame) => !facingOf(frame)?.sideOn],
];

const showsTarget = ({ target: { joints } }: FightFrame) =>
    Object.values(joints).some(({ score }) => score > 0);

const trackedViews = (frames: readonly FightFrame[]): ViewSpan[] => {
    const shares = SHORTFALLS.map(([, holds]) =>
        nearbyMeans(frames, STEADY_SEC, (frame) =>
            showsTarget(frame) ? Number(holds(frame)) : null,
        ),
    );
    return frames.map(({ tSec, spanSec, contact }, index) => {
        const shortfall = SHORTFALLS.find((_, which) => (shares[which][index] ?? 1) > 0.5);
        const view = contact === 'apart' ? (shortfall?.[0] ?? 'usable') : 'clinch_ground';
        return { startSec: tSec, endSec: tSec + spanSec, view };
    });
};

/** What the camera gave, as spans that cover the fight once. */
export const listViews = ({ shots, gaps }: Fight): ViewSpan[] => {
    const pieces = [
        ...shots.flatMap(({ frames }) => trackedViews(frames)),
        ...gaps.map(({ cause, ...span }) => ({ ...span, view: cause })),
    ].sort((a, b) => a.startSec - b.startSec);
    const views: ViewSpan[] = [];
    for (const piece of pieces) {
        const last = views.at(-1);
        if (last?.view === piece.view) last.endSec = piece.endSec;
        else views.push({ ...piece, startSec: last?.endSec ?? piece.startSec });
    }
    return views;
};
