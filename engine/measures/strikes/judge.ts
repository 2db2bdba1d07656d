import { describe, listCandidates, type Candidate } from './candidates';
import type { LimbKind } from './limbs';
import type { Look } from './looks';
import { activate, readAnswers, unpack, type Answers } from './network';
import { NAMING, SPOTTING } from './questions';
import weights from './weights.json';

export interface Judged extends Candidate, Answers<typeof NAMING> {
    /** That a strike was thrown at all. */
    chance: number;
}

const WORTH_NAMING = 0.05;

/** The candidates that may be strikes, in order, as the networks of scripts/fit-strikes see them. */
export const judgeCandidates = (looks: readonly Look[], kind: LimbKind): Judged[] => {
    const [spotter, namer] = [weights[kind].spotter, weights[kind].namer].map(unpack);
    return listCandidates(looks, kind).flatMap((candidate) => {
        const description = describe(candidate, looks);
        const chance = readAnswers(SPOTTING, activate(spotter, description)).thrown.yes;
        if (!(chance >= WORTH_NAMING)) return [];
        return { ...candidate, chance, ...readAnswers(NAMING, activate(namer, description)) };
    });
};
