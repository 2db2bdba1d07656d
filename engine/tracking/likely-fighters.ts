import { greatest, max } from 'd3-array';

import { clamp } from '../pose/geometry';
import { torsosApart, type Body, type Place } from './body';

/** Gym equipment scores up to here, so a detection this strong is a person. */
export const SURE_PERSON = 0.25;
/** Weaker detections are often two people in one, or a lamp. */
export const CLEAR_PERSON = 0.18;
/** Referees stand like fighters about a tenth of the time, and fighters over a third. */
export const BYSTANDER_POISE = 0.2;

/** How well two people fit as opponents, 0 to 1: near each other, and of like size. */
export const pairFit = (a: Place, b: Place): number =>
    Math.exp(-2 * Math.log(a.size / b.size) ** 2) / (1 + (torsosApart(a, b) / 4) ** 4);

/** The people in order of how much they look like one of the two fighters, the likeliest pair first. */
export const rankAsFighters = <Someone extends Body>(people: readonly Someone[]): Someone[] => {
    const sureness = ({ score }: Body) => clamp(score / SURE_PERSON);
    const largest = max(people, (body) => body.size * sureness(body)) ?? 1;
    const merit = (body: Body) =>
        sureness(body) * clamp(body.size / largest / 0.7) * (0.3 + body.poised);
    const ranked = [...people].sort((a, b) => merit(b) - merit(a));
    const pairs = ranked.flatMap((a, index) => ranked.slice(index + 1).map((b) => [a, b]));
    const best = greatest(pairs, ([a, b]) => merit(a) * merit(b) * pairFit(a, b)) ?? [];
    return [...new Set([...best, ...ranked])];
};

export const isSquaredUp = (body: Body, to: Place): boolean =>
    body.score >= CLEAR_PERSON && pairFit(body, to) * body.poised >= 0.5;

/** Whether two people, whoever they are, stand to each other as fighters do. */
export const looksLikeAFight = (people: readonly Body[]): boolean => {
    const [a, b] = rankAsFighters(people.filter(({ score }) => score >= SURE_PERSON));
    return b !== undefined && isSquaredUp(a, b);
};
