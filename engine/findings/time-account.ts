import { sum } from 'd3-array';

import { viewSchema, type Report, type View } from '~/contract/report';
import type { Span } from '~/contract/time';

import type { Row } from '../measures/kind';
import { joinSpans, lengthOf } from '../spans';

/** The views in which the target was followed. */
const TRACKED: readonly View[] = [
    'usable',
    'feet_out',
    'hands_hidden',
    'bad_angle',
    'clinch_ground',
];

/** Fight time in which the target was not followed. */
export const LOST: readonly View[] = ['off_frame', 'hidden', 'too_small', 'identity_doubtful'];

export interface TimeAccount {
    viewSec: Report['viewSec'];
    tracked: Span[];
    trackedSec: number;
    /** The analysed time without rests, left-out parts and pictures of no fight. */
    fightSec: number;
    coverage: number;
}

export const sumTime = (rows: Row<View>[]): TimeAccount => {
    const views = rows.map(({ tSec, endSec, value }) => ({ startSec: tSec, endSec, view: value }));
    const inViews = (wanted: readonly View[]) => views.filter(({ view }) => wanted.includes(view));
    // Whole milliseconds, so that a sum of many spans is not a hair under a threshold that it meets.
    const secondsIn = (wanted: readonly View[]) =>
        Math.round(sum(inViews(wanted), lengthOf) * 1000) / 1000;
    const trackedSec = secondsIn(TRACKED);
    const fightSec = secondsIn([...TRACKED, ...LOST]);
    return {
        viewSec: Object.fromEntries(
            viewSchema.options.map((view) => [view, secondsIn([view])]),
        ) as Report['viewSec'],
        tracked: joinSpans(inViews(TRACKED)),
        trackedSec,
        fightSec,
        coverage: fightSec > 0 ? trackedSec / fightSec : 0,
    };
};

/** The time that some windows stand for. */
export const seenSecOf = (rows: readonly { detail: { seenSec: number } }[]): number =>
    sum(rows, ({ detail }) => detail.seenSec);
