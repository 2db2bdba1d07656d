import { clamp } from '~/engine/pose/geometry';
import { turned } from '~/test/bouts/figure/pose';
import { along, scale } from '~/test/bouts/vector';

import { axesFacing, mapBody } from '../../motion/body';
import type { Aim, Lesson } from '../lesson';
import { makeWander, type Luck } from '../../lib/luck';
import { makeFighter, type Family, type LookAlike, type SparringFighter } from './fighter';

interface Habit {
    /** Hip to hip, in metres, from landing deep to falling short. */
    gap: [number, number];
    leadShare: number;
    aims: Record<Aim, number>;
    /** The least time from the strike before, and to the next. */
    roomSec: number;
}

const AT_HEAD = { head: 1, body: 0, legs: 0 };
const MOSTLY_HEAD = { head: 4, body: 1, legs: 0 };

const HABITS: Record<Family, Habit> = {
    straight: { gap: [0.95, 1.7], leadShare: 0.68, aims: MOSTLY_HEAD, roomSec: 0.13 },
    hook: { gap: [0.55, 1.15], leadShare: 0.65, aims: MOSTLY_HEAD, roomSec: 0.15 },
    uppercut: { gap: [0.6, 1.15], leadShare: 0.4, aims: MOSTLY_HEAD, roomSec: 0.15 },
    overhand: { gap: [0.75, 1.25], leadShare: 0.03, aims: AT_HEAD, roomSec: 0.16 },
    elbow: { gap: [0.55, 1.15], leadShare: 0.4, aims: AT_HEAD, roomSec: 0.16 },
    kick: { gap: [1, 1.75], leadShare: 0.45, aims: { head: 1, body: 3, legs: 3 }, roomSec: 0.38 },
    knee: { gap: [0.65, 1.5], leadShare: 0.3, aims: { head: 0, body: 1, legs: 0 }, roomSec: 0.35 },
};

const STRIKE_MIX: Record<Family, number> = {
    straight: 44,
    hook: 24,
    uppercut: 6,
    overhand: 6,
    elbow: 4,
    kick: 14,
    knee: 5,
};
const DEFENCES: LookAlike[] = [
    'cover',
    'cover',
    'duck',
    'duck',
    'leanBack',
    'leanBack',
    'parry',
    'longGuard',
    'check',
];
const IDLE_MIX: Record<LookAlike, number> = {
    feint: 3,
    parry: 3,
    cover: 1,
    duck: 3,
    leanBack: 1,
    changeGuard: 6,
    dropArm: 2,
    relax: 1,
    longGuard: 0.8,
    touchGloves: 0.3,
    takeHold: 0,
    step: 5,
    switchFeet: 0.6,
    check: 1,
};

const BOUT_SEC = 8;
const LONGEST_STEP_METRES = 0.85;

/** A few seconds of made-up sparring: two styles, exchanges, and much that only looks like a strike. */
export const spar = (luck: Luck): Lesson => {
    const { between, chance } = luck;
    const pair = [makeFighter(luck), makeFighter(luck)];
    const openingGap = between(1, 2.1);
    const rooted = chance(0.12);

    const stepTo = (fighter: SparringFighter, gap: number, fromSec: number, toSec: number) => {
        const now = openingGap - pair[0].advancedBy(Infinity) - pair[1].advancedBy(Infinity);
        fighter.advance(
            fromSec,
            toSec,
            clamp(now - gap, -LONGEST_STEP_METRES, LONGEST_STEP_METRES),
        );
    };
    const moveTo: typeof stepTo = rooted ? () => {} : stepTo;
    if (rooted) stepTo(pair[0], between(0.8, 1.3), -2, -1);

    const attack = (fighter: SparringFighter, fromSec: number): number => {
        let tSec = fromSec;
        let lastLead: boolean | null = null;
        do {
            const family = luck.weighted(STRIKE_MIX);
            const { gap, leadShare, aims, roomSec } = HABITS[family];
            const lead: boolean =
                lastLead !== null && family !== 'overhand' && chance(0.6)
                    ? !lastLead
                    : chance(leadShare);
            tSec += roomSec + (lead === lastLead ? 0.14 : 0);
            fighter.strike(tSec, family, lead, luck.weighted(aims));
            moveTo(fighter, between(...gap), tSec - between(0.3, 0.7), tSec + between(0, 0.25));
            tSec += roomSec + between(0, 0.25);
            lastLead = lead;
        } while (chance(0.45));
        return tSec;
    };

    for (let tSec = between(0.2, 1.5); tSec < BOUT_SEC; tSec += between(0.4, 1.3)) {
        const [first, second] = chance(0.5) ? pair : [pair[1], pair[0]];
        const event = luck.weighted({ attack: 7, drift: 2, clinch: 0.6 });
        let endSec = tSec + 0.3;
        if (event === 'attack') {
            endSec = attack(first, tSec);
            if (chance(0.3)) endSec = Math.max(endSec, attack(second, tSec + between(0, 0.6)));
            second.act(tSec + between(0.1, 0.35), luck.oneOf(DEFENCES));
        } else if (event === 'clinch') {
            endSec += between(0.8, 2);
            moveTo(first, between(0.4, 0.75), tSec - 0.3, tSec + 0.3);
            for (const fighter of pair)
                fighter.act(tSec + between(0.2, 0.5), chance(0.75) ? 'takeHold' : 'cover');
        } else moveTo(first, between(0.95, 2.2), tSec - 0.3, endSec);
        if (chance(0.75))
            moveTo(luck.oneOf(pair), between(1.3, 2.2), endSec - 0.3, endSec + between(0.2, 0.7));
        tSec = endSec;
    }

    const [target, opponent] = pair.map((fighter, index) => {
        for (let tSec = between(-1, 1); tSec < BOUT_SEC; tSec += between(0.2, 1.7))
            fighter.act(tSec, luck.weighted(IDLE_MIX));
        const [size, sway, veer] = [
            between(0.94, 1.06),
            makeWander(luck, 0.05, 0.5),
            makeWander(luck, 0.05, 0.5),
        ];
        return (tSec: number) => {
            const x = (fighter.advancedBy(tSec) - openingGap / 2) * (index === 0 ? 1 : -1);
            const place = [x, 0, 0.1 * sway(tSec)] as const;
            const axes = axesFacing(turned(180 * index + 7 * veer(tSec)));
            return mapBody(fighter.bodyAt(tSec), (point) => along(place, axes, scale(point, size)));
        };
    });
    return {
        motion: {
            durationSec: BOUT_SEC,
            at: (tSec) => ({ target: target(tSec), opponent: opponent(tSec), contact: 'apart' }),
        },
        thrown: { target: pair[0].thrown, opponent: pair[1].thrown },
    };
};
