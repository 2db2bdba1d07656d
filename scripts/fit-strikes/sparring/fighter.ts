import { sum } from 'd3-array';

import type { Side } from '~/contract/charts';
import { otherSide } from '~/engine/pose/skeleton';
import { overlapSec } from '~/engine/spans';
import { withLead } from '~/test/bouts/figure/pose';
import { buildBody } from '~/test/bouts/figure/rig';
import { ramp } from '~/test/bouts/figure/timing';
import type { Body } from '~/test/bouts/motion';

import type { Aim, Thrown } from '../lesson';
import type { Luck } from '../../lib/luck';
import { layGesture, type TimedGesture } from './gesture';
import { kick, knee } from './kicks';
import { LOOK_ALIKES } from './look-alikes';
import { elbow, hook, overhand, straight, uppercut } from './punches';
import { drawStance, makeFidget } from './style';

const STRIKES = { straight, hook, uppercut, overhand, elbow, kick, knee };

export type Family = keyof typeof STRIKES;
export type LookAlike = keyof typeof LOOK_ALIKES;

const spanOf = ({ tSec, outSec, holdSec, backSec }: TimedGesture) => ({
    startSec: tSec - outSec / 2,
    endSec: tSec + holdSec + backSec / 2,
});

/** A figure with a style of its own, which is told what to do and then asked how it stands. */
export const makeFighter = (luck: Luck) => {
    const leadSide: Side = luck.chance(0.7) ? 'left' : 'right';
    const [rest, fidget] = [drawStance(luck), makeFidget(luck)];
    const [strikes, others]: TimedGesture[][] = [[], []];
    const steps: { fromSec: number; toSec: number; metres: number }[] = [];
    const thrown: Thrown[] = [];

    return {
        thrown,
        strike: (tSec: number, family: Family, lead: boolean, aim: Aim) => {
            strikes.push({ ...STRIKES[family]({ luck, rest, lead }, aim), tSec });
            thrown.push({ tSec, family, aim, side: lead ? leadSide : otherSide(leadSide) });
        },
        /** Skipped where it would get in the way of a strike. */
        act: (tSec: number, name: LookAlike) => {
            const act = { ...LOOK_ALIKES[name]({ luck, rest, lead: luck.chance(0.7) }), tSec };
            const clashes = strikes.some((strike) => overlapSec(spanOf(strike), spanOf(act)) > 0);
            if (!clashes || name === 'changeGuard') others.push(act);
        },
        advance: (fromSec: number, toSec: number, metres: number) =>
            steps.push({ fromSec, toSec, metres }),
        advancedBy: (tSec: number) =>
            sum(steps, ({ fromSec, toSec, metres }) => metres * ramp(tSec, fromSec, toSec)),
        bodyAt: (tSec: number): Body => {
            const pose = [...others, ...strikes].reduce(
                (under, gesture) => layGesture(under, gesture, tSec),
                rest,
            );
            return buildBody(withLead(leadSide, fidget(pose, tSec)));
        },
    };
};

export type SparringFighter = ReturnType<typeof makeFighter>;
