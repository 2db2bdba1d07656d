import { greatest, sum } from 'd3-array';

import { sideSchema, type Side } from '~/contract/charts';

import { between } from '../../spans';
import { outOf, type Candidate } from './candidates';
import type { Look } from './looks';
import type { Verdict } from './network';

export interface Judged extends Candidate {
    verdict: Verdict;
}

/** One strike: the candidate that shows it best, with the limb that its neighbours agree on. */
export interface Throw extends Judged {
    /** That a strike was thrown at all, and that this side threw it. */
    chance: number;
    sideChance: number;
}

export const TUNE = { arm: 0.6, leg: 0.6 };
const LEAST_CHANCE = TUNE;
/** Candidates this close in time show one strike, whichever limb they are of. */
const ONE_STRIKE_SEC = { arm: 0.19, leg: 0.45 };
/** Within this time a limb strikes again only if it came back in between. */
const AGAIN_SEC = 0.6;
const CAME_BACK = 0.3;

const chanceOf = ({ verdict }: Judged) => 1 - verdict.thrownBy.neither;

const isSameStrike = (a: Judged, b: Judged, looks: readonly Look[]): boolean => {
    if (Math.abs(a.tSec - b.tSec) <= ONE_STRIKE_SEC[a.kind]) return true;
    if (a.side !== b.side) return false;
    const back = Math.min(outOf(a), outOf(b)) - CAME_BACK;
    return between(looks, Math.min(a.tSec, b.tSec), Math.max(a.tSec, b.tSec)).every(
        (look) => outOf({ ...a, look }) > back,
    );
};

const voteOnSide = (best: Judged, judged: readonly Judged[]): Throw => {
    const reachSec = ONE_STRIKE_SEC[best.kind] / 2;
    const voters = between(judged, best.tSec - reachSec, best.tSec + reachSec);
    const votesFor = (side: Side) =>
        sum(voters, (voter) => voter.verdict.thrownBy[voter.side === side ? 'this' : 'other']);
    const side = greatest(sideSchema.options, votesFor) ?? best.side;
    return {
        ...best,
        side,
        chance: chanceOf(best),
        sideChance: votesFor(side) / sum(voters, chanceOf),
    };
};

/** Of the candidates for one kind of limb, in order of time, those that are separate strikes. */
export const chooseThrows = (judged: readonly Judged[], looks: readonly Look[]): Throw[] => {
    const likely = judged.filter((each) => chanceOf(each) >= LEAST_CHANCE[each.kind]);
    const chosen = new Set<Judged>();
    for (const next of [...likely].sort((a, b) => chanceOf(b) - chanceOf(a))) {
        const near = between(likely, next.tSec - AGAIN_SEC, next.tSec + AGAIN_SEC);
        if (!near.some((other) => chosen.has(other) && isSameStrike(next, other, looks)))
            chosen.add(next);
    }
    return likely.filter((each) => chosen.has(each)).map((best) => voteOnSide(best, judged));
};
