import { least } from 'd3-array';

import { sideSchema, type Side } from '~/contract/charts';

import { clamp, distance } from '../../pose/geometry';
import { between } from '../../spans';
import type { Fighter } from '../../tracking/fight';
import type { Footage, Strike } from '../scene';

const WINDOW_SEC = 0.4;
const LEAST_TRAVEL = 0.4;

const REACH = {
    straight: ({ joints, torso }: Fighter, side: Side) =>
        Math.abs(joints[`${side}Wrist`].x - joints[`${side}Shoulder`].x) / torso,
    kick: ({ joints, torso, box }: Fighter, side: Side) =>
        distance(joints[`${side}Ankle`], { ...joints[`${side}Ankle`], y: box.bottom }) / torso / 2,
};

export const findStrikes = (footage: Footage, who: 'target' | 'opponent'): Strike[] =>
    (['straight', 'kick'] as const)
        .flatMap((family) =>
            sideSchema.options.flatMap((side) => {
                const reaches = footage.frames.flatMap(({ tSec, contact, [who]: fighter }) =>
                    fighter && contact === 'apart'
                        ? { tSec, reach: REACH[family](fighter, side) }
                        : [],
                );
                return reaches.flatMap(({ tSec, reach }): Strike[] => {
                    const before = between(reaches, tSec - WINDOW_SEC, tSec);
                    const after = between(reaches, tSec, tSec + WINDOW_SEC);
                    const [start, end] = [before, after].map((part) =>
                        least(part, (at) => at.reach),
                    );
                    if (!start || !end || before.some((at) => at.reach >= reach)) return [];
                    const travel = reach - Math.max(start.reach, end.reach);
                    if (travel < LEAST_TRAVEL || after.some((at) => at.reach > reach)) return [];
                    const times = { startSec: start.tSec, tSec, returnSec: end.tSec };
                    return [
                        { ...times, side, family, aim: null, confidence: clamp(travel, 0, 0.7) },
                    ];
                });
            }),
        )
        .sort((a, b) => a.tSec - b.tSec);
