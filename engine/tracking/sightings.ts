import { greatest, range } from 'd3-array';

import type { Setup, Sighting } from '~/contract/setup';

import { analysedSpans } from '../phases';
import { boxOverlap, toPictureBox } from '../pose/geometry';
import { spanAt } from '../spans';
import type { SettledStep } from './following';

const SIGHTINGS = 12;

/** The clearest view of the target in each twelfth of the time in which they were followed. */
export const chooseSightings = (
    steps: readonly SettledStep[],
    setup: Setup,
    aspectRatio: number,
): Sighting[] => {
    const analysed = analysedSpans(setup);
    const seen = steps.flatMap(({ tSec, target, opponent, scores }) => {
        if (!target || target.person === null || !spanAt(analysed, tSec)) return [];
        const covered = opponent ? boxOverlap(target.box, opponent.box) : 0;
        return [{ tSec, box: target.box, clarity: scores[target.person] - covered }];
    });
    const edge = (part: number) => Math.round((seen.length * part) / SIGHTINGS);
    return range(SIGHTINGS).flatMap((part) => {
        const best = greatest(seen.slice(edge(part), edge(part + 1)), ({ clarity }) => clarity);
        return best ? [{ tSec: best.tSec, box: toPictureBox(best.box, aspectRatio) }] : [];
    });
};
