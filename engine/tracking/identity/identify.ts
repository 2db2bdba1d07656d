import type { Setup } from '~/contract/setup';

import { clamp, sharedArea } from '../../pose/geometry';
import { CLEAR_PERSON, pairFit, SURE_PERSON } from '../likely-fighters';
import { linkFit } from '../links';
import type { Figure, Step } from '../summary';
import { learnCast, type Cast } from './cast';
import { weighWithHindsight, type Belief, type Choice } from './hindsight';
import { nearestDistance, STRANGER_DISTANCE } from './looks';
import { pointedAt, shadowOf } from './pointed';
import { findTrails } from './trails';

/** How strongly one sighting counts. Successive sightings repeat each other's errors, so these are low. */
const WEIGHT = { asFighter: 2.5, whichFighter: 3, score: 0.5, scoreAlone: 1.5 };
/** The odds that someone of doubtful look, with their hands down, is a fighter. */
const BYSTANDER_ODDS = 0.7;
const PAIR_ODDS = { apart: 0.5, squaredUp: 1.5 };
const PICKED_ODDS = 1e12;

/** A faint detection beside a clear one is someone half hidden. One on its own is seldom anyone. */
const realness = ({ box, score }: Figure, everyone: readonly Figure[]) => {
    const isCovered = everyone.some(
        (other) => other.score >= CLEAR_PERSON && sharedArea(box, other.box) > 0,
    );
    return clamp(score / SURE_PERSON) ** (isCovered ? WEIGHT.score : WEIGHT.scoreAlone);
};

const oddsOf = (figure: Figure, everyone: readonly Figure[], cast: Cast) => {
    const { look, poised } = figure;
    const [target, opponent, others] = [cast.target, cast.opponent, cast.others].map((known) =>
        nearestDistance(look, known, cast.weights),
    );
    const nearest = Math.min(target, opponent);
    const asFighter =
        BYSTANDER_ODDS *
        (Math.min(others, STRANGER_DISTANCE) / nearest) ** WEIGHT.asFighter *
        (1 + poised) *
        realness(figure, everyone);
    const as = (own: number) => asFighter * (nearest / own) ** (WEIGHT.whichFighter * cast.telling);
    return { target: as(target), opponent: as(opponent) };
};

/** A flash or a blur hides everyone for one step. Passing over it keeps the thread. */
const withoutBlinks = (take: readonly Step[]) =>
    take.filter(({ figures }, index) => figures.length > 0 || !take[index - 1]?.figures.length);

/** Who is which fighter on each step that shows anyone: by look, by movement and by what the user said. */
export const identify = (
    takes: readonly Step[][],
    { pick, corrections }: Setup,
    aspectRatio: number,
): { beliefs: Map<Step, Belief>; picked: Figure | undefined; denied: Set<Figure> } => {
    const trails = findTrails(takes);
    const trailOf = (figure?: Figure) =>
        trails.find(({ figures }) => figure && figures.includes(figure));
    const picked = pointedAt(takes, pick, aspectRatio)?.figure;
    const seed = trailOf(picked) ?? { first: 0, figures: [], looks: [] };
    const refused = corrections.flatMap((correction) =>
        correction.kind === 'not_my_fighter'
            ? (pointedAt(takes, correction, aspectRatio) ?? [])
            : [],
    );
    const strangers = refused
        .flatMap(({ figure }) => trailOf(figure) ?? [])
        .filter((trail) => trail !== seed);
    const denied = new Set([
        ...refused.flatMap(shadowOf),
        ...strangers.flatMap(({ figures }) => figures),
    ]);
    const cast = learnCast(
        trails,
        { ...seed, looks: [Uint8Array.from(pick.look), ...seed.looks] },
        strangers,
    );

    const chains = takes.map(withoutBlinks);
    const choices = chains.flatMap((chain) =>
        chain.map(({ figures }, index): Choice => {
            const odds = figures.map((figure) =>
                figure === picked
                    ? { target: PICKED_ODDS, opponent: 0 }
                    : oddsOf(figure, figures, cast),
            );
            const before = chain[index - 1];
            const fits = (figure: Figure) =>
                before.figures.map((earlier) => linkFit(earlier, figure, before.camera));
            return {
                asTarget: odds.map(({ target }, which) =>
                    denied.has(figures[which]) ? 0 : target,
                ),
                asOpponent: odds.map(({ opponent }) => opponent),
                together: (a, b) =>
                    PAIR_ODDS.apart + PAIR_ODDS.squaredUp * pairFit(figures[a], figures[b]),
                links: before ? figures.map(fits) : null,
            };
        }),
    );
    const beliefs = weighWithHindsight(choices);
    return {
        beliefs: new Map(chains.flat().map((step, index) => [step, beliefs[index]])),
        picked,
        denied,
    };
};
