import { clamp } from '~/engine/pose/geometry';

import type { Who } from '../motion';
import { isTravel, type BoutScript, type TravelMove } from '../script';
import { add, cross, magnitude, mix, subtract, unit, UP, type Vector } from '../vector';
import { listGrapples, otherFigure, type Grapple } from './grapples';
import { ramp } from './timing';

const STEP_SEC = 0.04;
const GAP_METRES = { opening: 1.15, holding: 0.52 };
const CLOSE_IN_SEC = 0.6;

type Places = Record<Who, Vector>;

const step = (from: Vector, other: Vector, go: TravelMove['go'], metres: number): Vector => {
    const gap = magnitude(subtract(other, from));
    const toward = unit(subtract(other, from));
    if (go === 'forward') return add(from, toward, Math.min(metres, gap - GAP_METRES.holding));
    if (go === 'back') return add(from, toward, -metres);
    const aside = add(from, cross(toward, UP), go === 'right' ? metres : -metres);
    return add(other, unit(subtract(aside, other)), gap);
};

/** The gap that whoever began a grapple is making for, and the time left to get there. */
const wantedGap = (grapples: Grapple[], who: Who, tSec: number, openGap: number) => {
    const isSoon = (leftSec: number) => leftSec > 0 && leftSec <= CLOSE_IN_SEC;
    const held = grapples.some(({ startSec, endSec }) => tSec >= startSec && tSec < endSec);
    for (const { startSec, endSec, begunBy } of held ? [] : grapples) {
        if (begunBy !== who) continue;
        if (isSoon(startSec - tSec)) return { gap: GAP_METRES.holding, leftSec: startSec - tSec };
        const leftSec = endSec + CLOSE_IN_SEC - tSec;
        if (isSoon(leftSec)) return { gap: openGap, leftSec };
    }
    return null;
};

/** Where on the floor each figure is at any time. */
export const walkThrough = (script: BoutScript): ((who: Who, tSec: number) => Vector) => {
    const { gapMetres = GAP_METRES.opening } = script;
    const grapples = listGrapples(script);
    const travels = {
        target: script.target.filter(isTravel),
        opponent: (script.opponent ?? []).filter(isTravel),
    };
    const path: Places[] = [{ target: [-gapMetres / 2, 0, 0], opponent: [gapMetres / 2, 0, 0] }];

    for (let index = 0; index * STEP_SEC <= script.durationSec; index++) {
        const [tSec, places] = [index * STEP_SEC, { ...path[index] }];
        for (const who of ['target', 'opponent'] as const) {
            const other = places[otherFigure(who)];
            for (const { at, sec, go, metres } of travels[who]) {
                const share = ramp(tSec + STEP_SEC, at, at + sec) - ramp(tSec, at, at + sec);
                if (share > 0) places[who] = step(places[who], other, go, metres * share);
            }
            const wanted = wantedGap(grapples, who, tSec, gapMetres);
            if (!wanted) continue;
            const goal = add(other, unit(subtract(places[who], other)), wanted.gap);
            places[who] = mix(places[who], goal, clamp(STEP_SEC / wanted.leftSec));
        }
        path.push(places);
    }

    return (who, tSec) => {
        const at = clamp(tSec / STEP_SEC, 0, path.length - 1);
        return mix(path[Math.floor(at)][who], path[Math.ceil(at)][who], at % 1);
    };
};
