import { distance } from '../pose/geometry';
import { areBeside, boxBetween, mix, pointBetween } from './body';
import { ROLES, seenFighters, type FollowedStep, type Role, type Whereabouts } from './following';
import { stretchesWhere } from './nearby';

/** The finding model drops a fighter for up to this long in a high kick, or behind the other. */
const LONGEST_DROP_SEC = { alone: 1.1, covered: 2.5 };
/** In torso lengths. Someone who turns up farther away did not go there in a straight line. */
const FARTHEST_TRAVEL = 2;

const areClose = ({ target, opponent }: FollowedStep) =>
    !!target && !!opponent && areBeside(target, opponent);

/** With the camera lost and neither fighter among the people found, there is nothing to go by. */
const isAdrift = (step: FollowedStep) =>
    !step.camera && step.figures.length > 0 && seenFighters(step).length === 0;

const placeBetween = (a: Whereabouts, b: Whereabouts, share: number): Whereabouts => ({
    person: null,
    chance: Math.min(a.chance, b.chance),
    centre: pointBetween(a.centre, b.centre, share),
    size: mix(a.size, b.size, share),
    box: boxBetween(a.box, b.box, share),
});

const bridge = (take: readonly FollowedStep[], role: Role): void => {
    for (const [start, end] of stretchesWhere(take, (step) => !step[role])) {
        const [before, after] = [take[start - 1], take[end]];
        const [from, to] = [before?.[role], after?.[role]];
        if (!from || !to) continue;
        const seconds = after.tSec - before.tSec;
        const longestSec =
            LONGEST_DROP_SEC[areClose(before) && areClose(after) ? 'covered' : 'alone'];
        const wentFar = distance(from.centre, to.centre) > FARTHEST_TRAVEL * from.size;
        if (seconds > longestSec || wentFar || take.slice(start, end).some(isAdrift)) continue;
        for (const step of take.slice(start, end)) {
            step[role] = placeBetween(from, to, (step.tSec - before.tSec) / seconds);
        }
    }
};

/** Fighters merge just as they close to strike, so the step on either side of a loss is worth a look. */
const linger = (take: readonly FollowedStep[]): void => {
    for (const [start, end] of stretchesWhere(take, ({ target }) => !target)) {
        for (const [step, beside] of [
            [take[start], take[start - 1]],
            [take[end - 1], take[end]],
        ]) {
            if (beside?.target && step.opponent) step.target = { ...beside.target, person: null };
        }
    }
};

/** Says where the fighters should be during short drop-outs, so that the second pass can look there. */
export const carryOverDropOuts = (take: readonly FollowedStep[]): void => {
    ROLES.forEach((role) => bridge(take, role));
    linger(take);
};
