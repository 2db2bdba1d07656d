import { mean, quantile } from 'd3-array';

import { sideSchema, type Side } from '~/contract/charts';

import { between } from '../../spans';
import type { LimbKind } from './limbs';
import type { Look } from './looks';

/** A moment at which a limb is further out than just before and after. Most are no strike. */
export interface Candidate {
    tSec: number;
    look: Look;
    kind: LimbKind;
    side: Side;
    /** How much further out the limb is than the fighter has been carrying it. */
    rise: number;
}

const LEAST_OUT = { arm: 0.3, leg: 0.6 };
const LEAST_RISE = 0.2;
const PEAK_SEC = 0.09;
const CARRIED_SEC = 1.2;
/** Low enough to be a resting limb even in the middle of a flurry. */
const CARRIED_QUANTILE = 1 / 3;
const KNEES_SEEN_SCORE = 0.4;

export const outOf = ({ kind, side }: Pick<Candidate, 'kind' | 'side'>, look: Look): number =>
    look[kind][side].out;

// The further limb counts too, so that a swap of left and right does not look like a rise.
const carriedOut = (around: Look[], kind: LimbKind, side: Side): number =>
    quantile(
        around,
        CARRIED_QUANTILE,
        ({ [kind]: pair }) => (pair[side].out + Math.max(pair.left.out, pair.right.out)) / 2,
    ) ?? 0;

/** The models put legs that are out of the picture anywhere. */
const showsLegs = (around: Look[]): boolean =>
    (mean(around, ({ fighter: { joints } }) =>
        Math.max(joints.leftKnee.score, joints.rightKnee.score),
    ) ?? 0) >= KNEES_SEEN_SCORE;

export const listCandidates = (looks: readonly Look[], kind: LimbKind): Candidate[] =>
    looks.flatMap((look) =>
        sideSchema.options.flatMap((side) => {
            const [{ tSec }, { out }] = [look, look[kind][side]];
            if (out < LEAST_OUT[kind]) return [];
            const within = (reachSec: number) => between(looks, tSec - reachSec, tSec + reachSec);
            if (within(PEAK_SEC).some((near) => near[kind][side].out > out)) return [];
            const around = within(CARRIED_SEC);
            const rise = out - carriedOut(around, kind, side);
            return rise >= LEAST_RISE && (kind === 'arm' || showsLegs(around))
                ? { tSec, look, kind, side, rise }
                : [];
        }),
    );
