import type { Moment } from '~/engine/track/moment';

/** What is scored of one analysis. */
export interface Answers {
    cuts: number[];
    mainStance: string | null;
    moments: Pick<Moment, 'tSec' | 'box' | 'torso' | 'stance' | 'lead' | 'rear'>[];
    strikes: { tSec: number; type: string; otherHand: string | null }[];
    opponentStrikes: number[];
}

export type Subject =
    | 'fighter'
    | 'nobody'
    | 'hidden fighter'
    | 'cut'
    | 'stance'
    | 'main stance'
    | 'guard'
    | 'strike'
    | 'random strike'
    | 'family'
    | 'other hand'
    | 'opponent strike';

/** One label beside our answer. `said` is `null` where we gave none, and `truth` where there is nothing. */
export interface Verdict {
    subject: Subject;
    tSec: number;
    truth: string | null;
    said: string | null;
}

export const isRight = ({ truth, said }: Verdict): boolean => truth === said;
