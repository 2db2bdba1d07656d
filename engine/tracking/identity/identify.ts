import type { Setup } from '~/contract/setup';

import { linkFit } from '../links';
import type { Figure, Step } from '../summary';
import type { Cast } from './cast';
import { weighWithHindsight, type Belief, type Choice } from './hindsight';
import { oddsOf, pairOdds } from './odds';
import { pointedAt, shadowOf } from './pointed';
import { growFromPick } from './seed';
import { findTrails, trailOf } from './trails';
import { dropUnvouched, isOnlooker } from './vouch';

const PICKED_ODDS = { target: 1e12, opponent: 0 };

/** The sightings that the user said are, and are not, their fighter. */
interface Told {
    picked: Figure | undefined;
    refused: Set<Figure>;
}

const judgeTake = (
    take: readonly Step[],
    cast: Cast,
    { picked, refused }: Told,
): [Step, Belief][] => {
    // A flash or a blur hides everyone for one step. Passing over it keeps the thread.
    const steps = take.filter(
        ({ figures }, at) => figures.length > 0 || !take[at - 1]?.figures.length,
    );
    const choices = steps.map(({ figures }, index): Choice => {
        const odds = figures.map((figure) =>
            figure === picked ? PICKED_ODDS : oddsOf(figure, figures, cast),
        );
        const before = steps[index - 1];
        const fits = (figure: Figure) =>
            before.figures.map((earlier) => linkFit(earlier, figure, before.camera));
        return {
            asTarget: odds.map(({ target }, person) => (refused.has(figures[person]) ? 0 : target)),
            asOpponent: odds.map(({ opponent }) => opponent),
            together: (a, b) => pairOdds(figures[a], figures[b]),
            links: before ? figures.map(fits) : [],
        };
    });
    const beliefs = weighWithHindsight(choices);
    dropUnvouched(steps, beliefs, cast);
    return steps.map((step, index) => [step, beliefs[index]]);
};

/** Who is which fighter on each step that shows anyone: by look, by movement and by what the user said. */
export const identify = (
    takes: readonly Step[][],
    { pick, corrections }: Setup,
    aspectRatio: number,
): Told & { beliefs: Map<Step, Belief> } => {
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
    const beliefs = new Map(takes.flatMap((take) => judgeTake(take, cast, { picked, refused })));
    if (isOnlooker(beliefs, cast)) beliefs.clear();
    return { beliefs, picked, refused };
};
