import { range } from 'd3-array';

import { answersFor } from '~/test/bouts/answers';
import { perform } from '~/test/bouts/perform';
import type { Move, StrikeMove } from '~/test/bouts/script';

import type { Lesson, Thrown } from './lesson';
import type { Luck } from '../lib/luck';

const DRILL_SEC = 7;
const STRIKE_MIX = {
    jab: 5,
    cross: 2,
    hook: 5,
    uppercut: 1.5,
    overhand: 1.5,
    elbow: 4,
    kick: 1.5,
    knee: 1.5,
};

const drawStrike = (luck: Luck, at: number): StrikeMove => {
    const strike = luck.weighted(STRIKE_MIX);
    const eitherLimb = !['jab', 'cross', 'overhand'].includes(strike);
    return {
        at,
        strike,
        ...(eitherLimb && luck.chance(0.6) && { limb: luck.oneOf(['lead', 'rear'] as const) }),
        ...(['jab', 'cross', 'hook'].includes(strike) && luck.chance(0.2) && { aim: 'body' }),
        ...(strike === 'kick' && { aim: luck.oneOf(['head', 'body', 'legs'] as const) }),
        ...(luck.chance(0.3) && { otherHand: 'dropped' }),
        ...(luck.chance(0.15) && { comesBack: luck.oneOf(['low', 'slow'] as const) }),
    };
};

const drawMoves = (luck: Luck): Move[] => [
    ...[0, luck.between(1, DRILL_SEC)].map((at) => ({
        at,
        stance: luck.weighted({ orthodox: 4, southpaw: 1 }),
        shoulders: luck.weighted({ bladed: 1, angled: 3, square_on: 1 }),
        weight: luck.weighted({ front: 1, centred: 3, back: 1 }),
        footwork: luck.weighted({ bouncing: 1, stepping: 2, planted: 1 }),
        lead: luck.weighted({ high: 1, chin: 5, chest: 1, low: 1, long: 0.5 }),
        rear: luck.weighted({ high: 1, chin: 5, chest: 1, low: 1 }),
    })),
    ...range(0.7, DRILL_SEC, 1.2).map((at) => drawStrike(luck, at + luck.between(-0.35, 0.35))),
];

/** A scripted bout of tidy strikes from the spot, with more of the rare kinds than sparring has. */
export const drill = (luck: Luck): Lesson => {
    const script = {
        durationSec: DRILL_SEC,
        gapMetres: luck.between(0.9, 1.6),
        target: drawMoves(luck),
        opponent: drawMoves(luck),
    };
    const [target, opponent] = (['target', 'opponent'] as const).map((who) =>
        answersFor(script, who).strikes.map(({ at, side, aim, strike }): Thrown => ({
            tSec: at,
            side,
            aim,
            family: strike === 'jab' || strike === 'cross' ? 'straight' : strike,
        })),
    );
    return { motion: perform(script), thrown: { target, opponent }, murkiest: 0.4 };
};
