import type { Role } from '../following';
import { linkFit } from '../links';
import type { Figure, Step } from '../summary';
import type { Cast } from './cast';
import { weighWithHindsight, type Belief, type Choice } from './hindsight';
import { oddsOf, pairOdds } from './odds';

const PICKED_ODDS = { target: 1e12, opponent: 0 };

export type Beliefs = Map<Step, Belief>;

/** For each step, whoever is more likely that fighter than not. */
export const believedAs = (role: Role, beliefs: Beliefs): (Figure | undefined)[] =>
    [...beliefs].map(([{ figures }, belief]) =>
        figures.find((_, person) => belief[role][person] > 0.5),
    );

/** The chances of who is who through one take, given sightings that are, and are not, the target. */
export const weighTake = (
    take: readonly Step[],
    cast: Cast,
    picked: Figure | undefined,
    refused: ReadonlySet<Figure> = new Set(),
): Beliefs => {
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
    return new Map(steps.map((step, index) => [step, beliefs[index]]));
};
