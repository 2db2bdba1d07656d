import type { Setup } from '~/contract/setup';

import type { Figure, Step } from '../summary';
import { pointedAt, shadowOf } from './pointed';
import { growFromPick } from './seed';
import { findTrails, trailOf } from './trails';
import { dropUnvouched, isOnlooker } from './vouch';
import { weighTake, type Beliefs } from './weigh-take';

interface Identities {
    /** `null` where the pick does not say which fighter is meant. */
    beliefs: Beliefs | null;
    /** The sightings that the user said are, and are not, their fighter. */
    picked: Figure | undefined;
    refused: Set<Figure>;
}

/** Who is which fighter on each step that shows anyone: by look, by movement and by what the user said. */
export const identify = (
    takes: readonly Step[][],
    { pick, corrections }: Setup,
    aspectRatio: number,
): Identities => {
    const trails = findTrails(takes);
    const pointed = pointedAt(takes, pick, aspectRatio);
    const mistaken = corrections
        .filter((correction) => correction.kind === 'not_my_fighter')
        .flatMap((sighting) => pointedAt(takes, sighting, aspectRatio) ?? []);
    const strangers = mistaken
        .flatMap(({ figure }) => trailOf(trails, figure) ?? [])
        .filter((trail) => trail !== trailOf(trails, pointed?.figure));
    const refused = new Set([
        ...mistaken.flatMap(shadowOf),
        ...strangers.flatMap(({ figures }) => figures),
    ]);
    const { cast, picked } = growFromPick(pick, pointed, trails, strangers);
    if (!cast) return { beliefs: null, picked, refused };

    const weighed = takes.map((take) => weighTake(take, cast, picked, refused));
    weighed.forEach((take) => dropUnvouched(take, cast));
    const beliefs = new Map(weighed.flatMap((take) => [...take]));
    return { beliefs: isOnlooker(beliefs, cast) ? null : beliefs, picked, refused };
};
