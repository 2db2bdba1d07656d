import { bisectRight, maxIndex } from 'd3-array';

import type { Setup } from '~/contract/setup';

import { TOUCHING_SEC } from '../spans';
import { carryOverDropOuts } from './carry';
import { markContact } from './contact';
import { findCuts } from './cuts';
import type { FollowedStep, Following, Whereabouts } from './following';
import { identify } from './identity/identify';
import { chooseSightings } from './sightings';
import type { ScanSummary, Step } from './summary';

/** Under this chance of being the right person, a fighter is left out. */
const SURE_IDENTITY = 0.8;

/** A take is a run of steps with no cut and no unscanned time inside. */
const splitIntoTakes = (steps: readonly Step[], cuts: readonly number[]): Step[][] => {
    const takes: Step[][] = [];
    steps.forEach((step, index) => {
        const before = steps[index - 1];
        const continues =
            before &&
            step.tSec - before.endSec <= TOUCHING_SEC &&
            bisectRight(cuts, before.tSec) === bisectRight(cuts, step.tSec);
        if (continues) takes[takes.length - 1].push(step);
        else takes.push([step]);
    });
    return takes;
};

const likeliest = ({ figures }: Step, chances: number[]): Whereabouts | null => {
    const person = maxIndex(chances);
    if (!(chances[person] >= SURE_IDENTITY)) return null;
    const { box, centre, size } = figures[person];
    return { box, centre, size, person, chance: Math.min(1, chances[person]) };
};

/** Settles who is who on every step, from the summaries of all chunks in time order. */
export const followFighters = (summaries: readonly ScanSummary[], setup: Setup): Following => {
    const aspectRatio = summaries[0]?.aspectRatio ?? 1;
    const scanned = summaries.flatMap((summary) => summary.steps);
    const cuts = findCuts(
        summaries.flatMap(({ glances }) => glances),
        scanned,
    );
    const takes = splitIntoTakes(scanned, cuts);
    const { beliefs, picked } = identify(takes, setup, aspectRatio);
    let next = 0;
    const steps = takes.flatMap((scannedTake) => {
        const take = scannedTake.map((step, index): FollowedStep => {
            const belief = beliefs[next++];
            return {
                ...step,
                afterCut: index === 0,
                target: likeliest(step, belief.target),
                opponent: likeliest(step, belief.opponent),
                contact: 'apart',
                cause: step.figures.length > 0 ? 'hidden' : 'no_fight',
            };
        });
        carryOverDropOuts(take, 'target');
        carryOverDropOuts(take, 'opponent');
        markContact(take);
        return take;
    });
    return {
        aspectRatio,
        steps,
        cuts,
        targetTrackId: picked?.trackId ?? 0,
        followed: chooseSightings(steps, setup, aspectRatio),
    };
};
