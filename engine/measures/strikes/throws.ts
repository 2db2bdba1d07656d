import { between } from '../../spans';
import type { Who } from '../scene';
import { outOf } from './candidates';
import type { Judged } from './judge';
import type { Look } from './looks';

/** One strike. */
export interface Throw {
    /** The candidate that shows it best. */
    peak: Judged;
    /** It and its close neighbours, on either limb. */
    witnesses: Judged[];
}

/** Only one model looks at the opponent, so a punch of theirs that is just as real scores lower. */
const LEAST_CHANCE = { target: { arm: 0.5, leg: 0.6 }, opponent: { arm: 0.4, leg: 0.6 } };
/** Candidates this close in time show one strike, whichever limb they are of. */
const ONE_STRIKE_SEC = { arm: 0.19, leg: 0.45 };
/** Within this time a limb strikes again only if it came back this far in between. */
const AGAIN = { sec: 0.6, back: 0.3 };

const isSameStrike = (a: Judged, b: Judged, looks: readonly Look[]): boolean => {
    if (Math.abs(a.tSec - b.tSec) <= ONE_STRIKE_SEC[a.kind]) return true;
    if (a.side !== b.side) return false;
    const back = Math.min(outOf(a, a.look), outOf(b, b.look)) - AGAIN.back;
    return between(looks, Math.min(a.tSec, b.tSec), Math.max(a.tSec, b.tSec)).every(
        (look) => outOf(a, look) > back,
    );
};

/** Of the candidates for one kind of limb, in order of time, those that are separate strikes. */
export const chooseThrows = (
    judged: readonly Judged[],
    looks: readonly Look[],
    who: Who,
): Throw[] => {
    const around = ({ tSec }: Judged, reachSec: number) =>
        between(judged, tSec - reachSec, tSec + reachSec);
    const likely = judged.filter(({ chance, kind }) => chance >= LEAST_CHANCE[who][kind]);
    const chosen = new Set<Judged>();
    for (const next of likely.sort((a, b) => b.chance - a.chance)) {
        const known = around(next, AGAIN.sec).some(
            (other) => chosen.has(other) && isSameStrike(next, other, looks),
        );
        if (!known) chosen.add(next);
    }
    return [...chosen].map((peak) => ({
        peak,
        witnesses: around(peak, ONE_STRIKE_SEC[peak.kind] / 2),
    }));
};
