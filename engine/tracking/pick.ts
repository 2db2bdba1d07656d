import type { FighterPick } from '~/contract/setup';

import { boxOverlap, distance, toPictureBox, type Box } from '../pose/geometry';
import type { DecodedFrame, Picture, PoseModels } from '../pose/models';
import type { Detection } from '../pose/skeleton';
import { describeBody, isGrounded, isSound, torsosApart, type Body } from './body';
import { BYSTANDER_POISE, pairFit, rankAsFighters } from './likely-fighters';
import { readLook } from './pixels/look';
import { findContent, toThumbnail } from './pixels/thumbnail';
import { PICTURE_PX, THUMBNAIL_PX } from './scan-chunk';
import { closerWindow } from './window';

/** Lower than a sure person: a needless box costs less than a fighter who cannot be tapped. */
const WORTH_A_BOX = 0.1;
/** In torso lengths. Boxes cannot tell: those of two people side by side overlap as much. */
const SAME_PERSON = 0.35;
/** On the ground it is the other way round, since the torso is often a guess. */
const SAME_GROUNDED_BOX = 0.7;
/** A bottle can pass for someone standing, so unless someone is plain the close look must agree. */
const PLAINLY = { score: 0.42, poised: 0.3 };
const CONFIRMED = 0.8;
/** How well two must fit to pass for both fighters. Hands are down on a referee too, who stands back. */
const PAIR_FIT = { handsUp: 0.2, handsDown: 0.65 };
/** In torso lengths. Any nearer, and each box holds much of the other person. */
const TOLD_APART = 0.75;

export interface Viewed {
    picture: Picture;
    content: Box;
    /** The likeliest fighters first. */
    people: (Detection & Body)[];
}

const isSamePerson = (a: Body, b: Body): boolean =>
    distance(a.centre, b.centre) <= SAME_PERSON * a.size ||
    ([a, b].some(isGrounded) && boxOverlap(a.box, b.box) >= SAME_GROUNDED_BOX);

/** Everyone on a single frame: a look at the whole picture, then a closer one at the likely pair. */
export const viewFrame = async (
    frame: DecodedFrame,
    aspectRatio: number,
    models: PoseModels,
    effort: 'quick' | 'thorough',
): Promise<Viewed> => {
    const content = findContent(toThumbnail(frame.read(THUMBNAIL_PX)), aspectRatio);
    const picture = frame.read(PICTURE_PX);
    const look = async (window: Box, how: typeof effort) =>
        (await models.findPeople(picture, window, how))
            .filter((person) => isSound(person) && person.score >= WORTH_A_BOX)
            .map((person) => ({ ...person, ...describeBody(person, content) }));
    const wide = await look(content, effort);
    const window = closerWindow(wide, content);
    const close = window ? await look(window, 'quick') : [];
    const people: typeof wide = [];
    for (const person of [...wide, ...close].sort((a, b) => b.score - a.score)) {
        if (!people.some((known) => isSamePerson(known, person))) people.push(person);
    }
    return { picture, content, people: rankAsFighters(people) };
};

const showsAnyone = async ({ people, picture }: Viewed, models: PoseModels): Promise<boolean> => {
    if (people.some(({ score, poised }) => score >= PLAINLY.score || poised >= PLAINLY.poised))
        return true;
    for (const { joints } of people) {
        if (((await models.refine(picture, joints))?.score ?? 0) >= CONFIRMED) return true;
    }
    return false;
};

const mayBeBothFighters = (a: Body, b: Body): boolean => {
    const hands = Math.min(a.poised, b.poised) >= BYSTANDER_POISE ? 'handsUp' : 'handsDown';
    return torsosApart(a, b) >= TOLD_APART && pairFit(a, b) >= PAIR_FIT[hands];
};

/** A fighter with no box of their own may be in the other's. On the ground they nearly always are. */
const boxesBoth = ([likeliest, ...rest]: readonly Body[]): boolean =>
    isGrounded(likeliest) || rest.some((other) => mayBeBothFighters(likeliest, other));

/**
 * The people on a frame, the likeliest fighters first. Fighter pick asks for another frame when
 * there is only one, so `needsBoth` leaves out bystanders where they would pass for the second.
 */
export const findPeopleToPick = async (
    frame: DecodedFrame,
    aspectRatio: number,
    models: PoseModels,
    { needsBoth = false } = {},
): Promise<FighterPick[]> => {
    const viewed = await viewFrame(frame, aspectRatio, models, 'thorough');
    if (!(await showsAnyone(viewed, models))) return [];
    const { picture, content, people } = viewed;
    const boxed = needsBoth && !boxesBoth(people) ? people.slice(0, 1) : people;
    return boxed.map((person) => ({
        tSec: frame.tSec,
        box: toPictureBox(person.box, aspectRatio),
        look: readLook(picture, content, person),
    }));
};
