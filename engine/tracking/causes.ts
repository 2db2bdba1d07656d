import { max, mean } from 'd3-array';

import { AT_EDGE } from './body';
import type { Gap } from './fight';
import { seenFighters, type FollowedStep } from './following';
import { BYSTANDER_POISE, CLEAR_PERSON, isSquaredUp, looksLikeAFight } from './likely-fighters';
import { nearbyMeans, stretchesWhere } from './nearby';
import type { Figure } from './summary';

/** A picture that stays the same for this long is frozen. */
const FROZEN_SEC = 1.5;
/** With neither fighter in view for this long, the camera is on something else. */
const ELSEWHERE_SEC = 2;
/** Fighters drop their hands now and then, so their posture is judged over this long either way. */
const POISE_NEARBY_SEC = 10;
/** A torso under this share of the picture's long side is about a dozen pixels to the models. */
const SMALL = { torso: 0.02, nearbySec: 1 };

const secondsOf = (steps: readonly FollowedStep[]) =>
    steps[steps.length - 1].endSec - steps[0].tSec;

const exclude = (step: FollowedStep, cause: Gap['cause']) =>
    Object.assign(step, { target: null, opponent: null, contact: 'apart', cause });

const isAtSide = ({ target, content }: FollowedStep) =>
    target !== null &&
    (target.box.left <= content.left + AT_EDGE || target.box.right >= content.right - AT_EDGE);

const facesAStranger = ({ opponent, figures }: FollowedStep) =>
    opponent !== null &&
    figures.some((figure, person) => person !== opponent.person && isSquaredUp(figure, opponent));

/** Says why the target is missing from each step of a take, where doubt has not said so already. */
export const explainAbsences = (take: readonly FollowedStep[]): void => {
    for (const [start, end] of stretchesWhere(take, ({ target }) => !target)) {
        const sightings = [take[start - 1], take[end]].filter((step) => step !== undefined);
        const leftThePicture = sightings.length === 0 || sightings.some(isAtSide);
        for (const step of take.slice(start, end)) {
            if (facesAStranger(step)) step.cause = 'identity_doubtful';
            if (leftThePicture && step.cause === 'hidden') step.cause = 'off_frame';
        }
    }
    for (const [start, end] of stretchesWhere(take, (step) => !step.target && !step.opponent)) {
        const steps = take.slice(start, end);
        if (steps.length < take.length && secondsOf(steps) < ELSEWHERE_SEC) continue;
        const fighting = mean(steps, ({ cause, figures }) =>
            Number(cause === 'identity_doubtful' || looksLikeAFight(figures)),
        );
        for (const step of steps)
            step.cause = (fighting ?? 0) >= 0.5 ? 'identity_doubtful' : 'no_fight';
    }
};

/** Where the user refused someone, only a sighting of another person will do: nobody is carried. */
export const excludeRefused = (take: readonly FollowedStep[], refused: ReadonlySet<Figure>): void =>
    take
        .filter(
            ({ figures, target }) =>
                (target?.person ?? null) === null && figures.some((figure) => refused.has(figure)),
        )
        .forEach((step) => exclude(step, 'identity_doubtful'));

const poiseOf = (step: FollowedStep): number | null => {
    const clear = seenFighters(step).filter(({ score }) => score >= CLEAR_PERSON);
    return step.contact === 'ground' ? 1 : (max(clear, ({ poised }) => poised) ?? null);
};

/** Takes out what shows the target but cannot be read: frozen frames, specks, and people at rest. */
export const excludeUnreadable = (take: readonly FollowedStep[], aspectRatio: number): void => {
    for (const [start, end] of stretchesWhere(take, ({ still }) => still)) {
        const steps = take.slice(start, end);
        if (secondsOf(steps) >= FROZEN_SEC) steps.forEach((step) => exclude(step, 'no_fight'));
    }
    const poised = nearbyMeans(take, POISE_NEARBY_SEC, poiseOf);
    const sizes = nearbyMeans(take, SMALL.nearbySec, ({ target }) => target?.size ?? null);
    take.forEach((step, index) => {
        const torso = (sizes[index] ?? Infinity) / Math.max(1, aspectRatio);
        if (step.target && (poised[index] ?? 1) < BYSTANDER_POISE) exclude(step, 'no_fight');
        else if (torso < SMALL.torso) exclude(step, 'too_small');
    });
};
