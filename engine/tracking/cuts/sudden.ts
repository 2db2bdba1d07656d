import { greatest, median } from 'd3-array';

import { between, indexesBetween } from '../../spans';
import { OTHER_PICTURE } from '../pixels/change';
import { STEP_SEC, type Glance } from '../scan';
import type { Step } from '../summary';
import { changeOver, gather, hasLasted } from './lasting';

/** A spike is this many times the usual change of the frames around it. */
const SPIKE = { least: 0.14, overUsual: 2.1, nearbySec: 0.8 };
/** A cut is over in one frame, while a pan goes on. A faint one must stand out more, from more glances. */
const SHARP = { plain: { over: 1.6, reach: 1 }, faint: { over: 2.5, reach: 2 } };
const FAINT = 0.25;
/** Repeated frames change by less than this, and say nothing of what is usual. */
const REPEATED_FRAME = 0.005;
/** Spikes this close belong to one flash, pan or transition. */
const BURST_SEC = 0.35;
/** A flash moves the brightness this far, and most of the way back within two glances. */
const FLASH = { brighter: 12, undone: 0.6, atVideoEnd: 30, longestSec: 0.14 };
/** Only so great a change across a flash or a blur shows that an editor hid a cut in it. */
const HIDDEN_CUT = 0.45;

interface Spike extends Glance {
    isSharp: boolean;
    isFlash: boolean;
}

const around = (glances: readonly Glance[], index: number, reach: number) =>
    glances
        .slice(Math.max(0, index - reach), index + reach + 1)
        .filter((other) => other !== glances[index]);

const isFlashAt = (glances: readonly Glance[], index: number): boolean => {
    const { brighter } = glances[index];
    if (index === 0 && brighter <= -FLASH.atVideoEnd) return true;
    if (index === glances.length - 1 && brighter >= FLASH.atVideoEnd) return true;
    const undoes = (other: Glance) =>
        Math.min(-other.brighter / brighter, -brighter / other.brighter) >= FLASH.undone;
    return Math.abs(brighter) >= FLASH.brighter && around(glances, index, 2).some(undoes);
};

const findSpikes = (glances: readonly Glance[]): Spike[] =>
    glances.flatMap((glance, index) => {
        const { tSec, change } = glance;
        if (change < SPIKE.least) return [];
        const nearby = between(glances, tSec - SPIKE.nearbySec, tSec + SPIKE.nearbySec);
        const usual = median(nearby, (other) =>
            other !== glance && other.change > REPEATED_FRAME ? other.change : undefined,
        );
        if (change < SPIKE.overUsual * (usual ?? 0)) return [];
        const { over, reach } = SHARP[change < FAINT ? 'faint' : 'plain'];
        const standsOut = around(glances, index, reach).every(
            (other) => change >= over * other.change,
        );
        const isFlash = isFlashAt(glances, index);
        return [{ ...glance, isFlash, isSharp: standsOut && !isFlash }];
    });

/** One sharp spike is a cut. Anything else is one only if another picture is there afterwards. */
const cutIn = (burst: Spike[], steps: readonly Step[]): number[] => {
    const strongest = (spikes: Spike[]) => greatest(spikes, ({ change }) => change);
    const peak = strongest(burst.filter(({ isFlash }) => !isFlash));
    if (peak?.isSharp) return [peak.tSec];

    const { tSec, change } = strongest(burst) ?? burst[0];
    const fromSec = burst[0].tSec - STEP_SEC * 1.1;
    // The way out of a blank flash is no spike, but the step after it is the one to compare.
    const last = burst[burst.length - 1];
    const toSec = last.tSec + (last.isFlash && burst.length === 1 ? FLASH.longestSec : 0);
    const during = indexesBetween(steps, fromSec, toSec);
    const [from, to] = [during[0], during[0] + during.length];
    const isCut =
        change >= OTHER_PICTURE &&
        changeOver(steps, from, to) >= HIDDEN_CUT &&
        (peak !== undefined || hasLasted(steps, from, to));
    return isCut ? [tSec] : [];
};

export const findSuddenCuts = (glances: readonly Glance[], steps: readonly Step[]): number[] =>
    gather(findSpikes(glances), BURST_SEC).flatMap((burst) => cutIn(burst, steps));
