import { distance } from '../pose/geometry';
import { meanSize, type Place } from './body';
import { moveWith } from './pixels/camera';
import type { CameraMove } from './scan';

/** What a fighter's torso commonly travels, in torso lengths, and grows, from one step to the next. */
const USUAL = { travel: 0.45, growth: 0.22 };
/** A link is certain when it fits at least this well, and this many times better than any rival. */
const CERTAIN = { fit: 0.08, lead: 6 };

/** How well a person on one step fits as a person on the next, from 0 to 1. */
export const linkFit = (before: Place, after: Place, camera: CameraMove | null): number => {
    // A camera that follows a fighter keeps them in place, so the nearer of the two guesses counts.
    const travel = Math.min(
        distance(before.centre, after.centre),
        camera ? distance(moveWith(before.centre, camera), after.centre) : Infinity,
    );
    const surprise =
        (travel / meanSize(before, after) / USUAL.travel) ** 2 +
        (Math.log(after.size / before.size) / USUAL.growth) ** 2;
    return (1 + surprise / 5) ** -4;
};

/** For each person, their index on the step before, or -1 where there is any doubt. */
export const certainLinks = (
    before: readonly Place[],
    after: readonly Place[],
    camera: CameraMove | null,
): number[] => {
    const fits = after.map((person) => before.map((earlier) => linkFit(earlier, person, camera)));
    return fits.map((own) =>
        own.findIndex((fit, from) => {
            const beaten = (rival: number) => fit >= rival * CERTAIN.lead;
            return (
                fit >= CERTAIN.fit &&
                own.every((rival, other) => other === from || beaten(rival)) &&
                fits.every((theirs) => theirs === own || beaten(theirs[from]))
            );
        }),
    );
};
