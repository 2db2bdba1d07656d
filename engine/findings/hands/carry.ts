import { greatest } from 'd3-array';

import { guardBandSchema, type GuardBand, type Role } from '~/contract/charts';

import { guardHeightKind } from '../../measures/hands/guard-height';
import { bandOf } from '../../measures/hands/height-scale';
import type { RowOf } from '../../measures/kind';
import { clamp } from '../../pose/geometry';
import type { Evidence } from '../evidence';
import { seenSecOf } from '../time-account';

export type HeightRow = RowOf<typeof guardHeightKind>;

/** Such glimpses are mostly guesses, and no fair sample of where the hand lives. */
const GLIMPSED = { share: 0.2, seconds: 30 };

/** Of the time that the fighter was tracked and standing apart. */
export const seenShareOf = (rows: HeightRow[], { trackedSec, viewSec }: Evidence): number =>
    clamp(seenSecOf(rows) / (trackedSec - viewSec.clinch_ground));

/** Empty for a hand that was only glimpsed. */
export const heightsOf = (evidence: Evidence, role: Role): HeightRow[] => {
    const rows = evidence.rows(guardHeightKind).filter(({ detail }) => detail.role === role);
    const glimpsed =
        seenShareOf(rows, evidence) < GLIMPSED.share && seenSecOf(rows) < GLIMPSED.seconds;
    return glimpsed ? [] : rows;
};

export const inBand = (rows: HeightRow[], band: GuardBand): HeightRow[] =>
    rows.filter(({ value }) => bandOf(value) === band);

/** Where a hand lives: its share of the windows in each band, and the commonest. */
export const carryOf = (rows: HeightRow[]) => {
    const shares = Object.fromEntries(
        guardBandSchema.options.map((band) => [band, inBand(rows, band).length / rows.length]),
    ) as Record<GuardBand, number>;
    return { shares, usual: greatest(guardBandSchema.options, (band) => shares[band]) ?? 'chin' };
};
