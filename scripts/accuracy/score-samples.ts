import { nearestIndex } from '~/engine/spans';
import type { PicturePoint } from '~/engine/track/moment';

import { otherFighter, type FighterName, type Labels } from './labels';
import { isWithin } from './match-times';
import type { Answers, Verdict } from './verdict';

const SAMPLE_REACH_SEC = 0.15;
/** Chests nearer than this cannot be told apart by position. */
const TOO_CLOSE_TO_TELL = 0.05;

type Claim = Answers['moments'][number];

const apart = (a: PicturePoint, b: PicturePoint) => Math.hypot(a[0] - b[0], a[1] - b[1]);

const whoIsClaimed = (claim: Claim | undefined, at: PicturePoint, otherAt?: PicturePoint) => {
    if (!claim?.box || !claim.torso) return null;
    const [left, top, right, bottom] = claim.box;
    const inside = at[0] >= left && at[0] <= right && at[1] >= top && at[1] <= bottom;
    const nearer =
        !otherAt ||
        apart(at, otherAt) <= TOO_CLOSE_TO_TELL ||
        apart(claim.torso, at) < apart(claim.torso, otherAt);
    return inside && nearer ? 'target' : 'someone else';
};

/** Who was followed, their stance and their guard, on each labelled frame. */
export const scoreSamples = (labels: Labels, name: FighterName, answers: Answers): Verdict[] =>
    labels.samples.flatMap((sample) => {
        const { tSec, range, [name]: own, [otherFighter(name)]: other } = sample;
        const nearest = answers.moments[nearestIndex(answers.moments, tSec)];
        const claim =
            nearest && isWithin(nearest.tSec, tSec, SAMPLE_REACH_SEC) ? nearest : undefined;
        const verdicts: Verdict[] = [];
        const add = (subject: Verdict['subject'], truth: string | null, said?: string | null) =>
            verdicts.push({ subject, tSec, truth, said: said ?? null });

        if (own?.at) add('fighter', 'target', whoIsClaimed(claim, own.at, other?.at));
        if (own === null) {
            add(other === null ? 'nobody' : 'hidden fighter', null, claim?.box && 'target');
        }
        if (own?.stance === 'orthodox' || own?.stance === 'southpaw') {
            add('stance', own.stance, claim?.stance);
        }
        for (const hand of ['lead', 'rear'] as const) {
            const truth = own?.[hand];
            if (range === 'apart' && (truth === 'up' || truth === 'down')) {
                add('guard', truth, claim?.[hand]);
            }
        }
        return verdicts;
    });
