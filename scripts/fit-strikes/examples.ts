import { least } from 'd3-array';

import { listCandidates, type Candidate } from '~/engine/measures/strikes/candidates';
import { describeCandidate } from '~/engine/measures/strikes/describe';
import { LIMB_KINDS, type LimbKind } from '~/engine/measures/strikes/limbs';
import { listLooks } from '~/engine/measures/strikes/looks';
import { isLegStrike } from '~/engine/measures/strikes/strike-type';

import type { Lesson, Thrown } from './lesson';
import type { Luck } from '../lib/luck';
import { filmRoughly } from './mistakes/film-roughly';

/** A candidate with its true answers. A question without one teaches nothing. */
export interface Example {
    kind: LimbKind;
    description: Float32Array;
    answers: Partial<Record<string, string | null>>;
}

/** A candidate this near a strike is that strike. One up to twice as far is left out as neither. */
const SAME_SEC = { arm: 0.12, leg: 0.18 };

const truthOf = ({ tSec, kind, side }: Candidate, thrown: Thrown[]) => {
    const apartSec = (strike: Thrown) => Math.abs(strike.tSec - tSec);
    const near = thrown.filter(
        (strike) =>
            isLegStrike(strike) === (kind === 'leg') && apartSec(strike) < 2 * SAME_SEC[kind],
    );
    if (near.length === 0) return { thrown: 'no' };
    const strike = least(near, apartSec);
    if (!strike || strike.doubtful || apartSec(strike) > SAME_SEC[kind]) return null;
    return {
        thrown: 'yes',
        limb: strike.side === side ? 'this' : 'other',
        family: strike.family,
        aim: strike.aim,
    };
};

export const drawExamples = (lesson: Lesson, luck: Luck): Example[] => {
    const filmed = filmRoughly(lesson, luck);
    return (['target', 'opponent'] as const).flatMap((who) => {
        const thrown = lesson.thrown[who];
        if (!thrown) return [];
        const looks = listLooks(filmed[who], 'target');
        return LIMB_KINDS.flatMap((kind) => listCandidates(looks, kind)).flatMap((candidate) => {
            const answers = truthOf(candidate, thrown);
            return answers
                ? {
                      answers,
                      kind: candidate.kind,
                      description: describeCandidate(candidate, looks),
                  }
                : [];
        });
    });
};
