import { bisectRight, maxIndex, sum } from 'd3-array';

import type { Setup } from '~/contract/setup';

import { carryOverDropOuts } from './carry';
import { excludeRefused, excludeUnreadable, explainAbsences } from './causes';
import { markClinches } from './clinch';
import { findCuts } from './cuts';
import {
    SURE_IDENTITY,
    type FollowedStep,
    type Following,
    type SettledStep,
    type Whereabouts,
} from './following';
import { markGround } from './ground';
import { identify } from './identity/identify';
import { STEP_SEC } from './scan';
import type { ScanSummary, Step } from './summary';

/** With this chance that they are one of the people in view, they are not hidden but in doubt. */
const MAYBE_IN_VIEW = 0.4;

/** Chances are rounded, so that a correction changes only the steps that it is about. */
const CHANCE_STEPS = 50;

/** A take is a run of steps with no cut and no unscanned time inside. */
const splitIntoTakes = (steps: readonly Step[], cuts: readonly number[]): Step[][] => {
    const takes: Step[][] = [];
    let lastShot = -1;
    for (const step of steps) {
        const shot = bisectRight(cuts, step.tSec);
        const sinceSec = step.tSec - (takes.at(-1)?.at(-1)?.endSec ?? 0);
        if (shot !== lastShot || sinceSec > STEP_SEC) takes.push([]);
        takes.at(-1)?.push(cuts[shot] < step.endSec ? { ...step, endSec: cuts[shot] } : step);
        lastShot = shot;
    }
    return takes;
};

const likeliest = ({ figures }: Step, chances: number[]): Whereabouts | null => {
    const person = maxIndex(chances);
    if (!(chances[person] >= SURE_IDENTITY)) return null;
    const { box, centre, size } = figures[person];
    return {
        box,
        centre,
        size,
        person,
        chance: Math.round(chances[person] * CHANCE_STEPS) / CHANCE_STEPS,
    };
};

const settle = ({ figures, signature: _, ...step }: FollowedStep): SettledStep => ({
    ...step,
    scores: figures.map(({ score }) => score),
});

/** Settles who is who on every step, from the summaries of all chunks in time order. */
export const followFighters = (summaries: readonly ScanSummary[], setup: Setup): Following => {
    const aspectRatio = summaries[0]?.aspectRatio ?? 1;
    const scanned = summaries.flatMap((summary) => summary.steps);
    const cuts = findCuts(
        summaries.flatMap(({ glances }) => glances),
        scanned,
    );
    const takes = splitIntoTakes(scanned, cuts);
    const { beliefs, picked, refused } = identify(takes, setup, aspectRatio);
    const steps = takes.flatMap((scannedTake) => {
        const take = scannedTake.map((step, index): FollowedStep => {
            const { target = [], opponent = [] } = beliefs?.get(step) ?? {};
            const mayBeInView = beliefs ? sum(target) >= MAYBE_IN_VIEW : step.figures.length > 0;
            return {
                ...step,
                afterCut: index === 0,
                target: likeliest(step, target),
                opponent: likeliest(step, opponent),
                contact: 'apart',
                cause: mayBeInView ? 'identity_doubtful' : 'hidden',
            };
        });
        carryOverDropOuts(take);
        markGround(take);
        markClinches(take);
        explainAbsences(take);
        excludeRefused(take, refused);
        excludeUnreadable(take, aspectRatio);
        return take.map(settle);
    });
    return { aspectRatio, steps, cuts, targetTrackId: picked?.trackId ?? 0 };
};
