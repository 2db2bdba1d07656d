import { least } from 'd3-array';

import { clamp } from '~/engine/pose/geometry';

/** Room at each end for half of the playhead and of a note's pin. */
export const TRACK_INSET = 8;
/** Markers closer than this are drawn as one, so a timeline costs the same however many it has. */
const MARKER_SPACING = 4;
const SNAP_REACH = 10;

export const timeScale = (width: number, durationSec: number) => {
    const pointsPerSec = (width - 2 * TRACK_INSET) / durationSec;
    const toX = (tSec: number) => TRACK_INSET + clamp(tSec, 0, durationSec) * pointsPerSec;
    return {
        toX,
        toSec: (x: number) => clamp((x - TRACK_INSET) / pointsPerSec, 0, durationSec),
        /** Where to draw markers for these times. */
        places: (times: readonly number[]): number[] => [
            ...new Map(times.map(toX).map((x) => [Math.round(x / MARKER_SPACING), x])).values(),
        ],
        /** The time of the marker that a tap at `x` meant, if it was near one. */
        snap: (x: number, times: readonly number[]): number | undefined => {
            const away = (tSec: number) => Math.abs(toX(tSec) - x);
            return least(
                times.filter((tSec) => away(tSec) <= SNAP_REACH),
                away,
            );
        },
    };
};
