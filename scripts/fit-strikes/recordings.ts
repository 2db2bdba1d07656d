import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { greatest, groups, max, min, range } from 'd3-array';

import { sideSchema, type Side } from '~/contract/charts';
import type { Body } from '~/test/bouts/motion';
import { dot, magnitude, subtract } from '~/test/bouts/vector';

import { BAG_FRAMES_PER_SEC, readBagWork } from '../motion/bag-work';
import { hipsOf, neckOf } from '../motion/body';
import { readTable } from '../motion/table';
import { readTake, type Take } from '../motion/take';
import type { Thrown } from './lesson';

/** A real person's movement, and the strikes in it. */
export interface Recording {
    take: Take;
    thrown: Thrown[];
    flat?: boolean;
}

const STEP_SEC = 1 / 30;
const SWING_STEPS = 10;
/** Metres gained and metres a second, over which a movement may be, and surely is, a strike. */
const MAYBE = { travel: 0.09, speed: 1 };
const SURELY = { arm: { travel: 0.18, speed: 2 }, leg: { travel: 0.85, speed: 3 } };

const fistOut = (take: Take, side: Side, tSec: number) => {
    const body = take.at(tSec);
    const fist = subtract(body[`${side}Wrist`], neckOf(body));
    return dot(fist, take.facingAt(tSec)) + 0.3 * Math.min(0, fist[1]);
};

const footOut = (take: Take, side: Side, tSec: number) => {
    const body = take.at(tSec);
    const [x, y, z] = subtract(body[`${side}Ankle`], hipsOf(body));
    return y + 0.7 * Math.hypot(x, z);
};

/** Finds strikes in an unlabelled take from its exact three-dimensional movement. */
const findSwings = (take: Take, kind: 'arm' | 'leg'): Thrown[] =>
    sideSchema.options.flatMap((side) => {
        const times = range(0, take.durationSec, STEP_SEC);
        const outs = times.map((tSec) => (kind === 'arm' ? fistOut : footOut)(take, side, tSec));
        const tipOf = (body: Body) =>
            subtract(body[`${side}${kind === 'arm' ? 'Wrist' : 'Ankle'}`], hipsOf(body));
        const speedAt = (tSec: number) =>
            magnitude(subtract(tipOf(take.at(tSec)), tipOf(take.at(tSec - STEP_SEC)))) / STEP_SEC;
        return times.flatMap((tSec, index): Thrown[] => {
            const from = Math.max(0, index - SWING_STEPS);
            const near = outs.slice(Math.max(0, index - SWING_STEPS / 2), index + SWING_STEPS / 2);
            if (outs[index] !== max(near)) return [];
            const travel = outs[index] - (min(outs.slice(from, index + 1)) ?? 0);
            const speed = max(times.slice(from, index + 1), speedAt) ?? 0;
            if (travel < MAYBE.travel || speed < MAYBE.speed || outs[index] < 0) return [];
            const doubtful = travel < SURELY[kind].travel || speed < SURELY[kind].speed;
            return [
                { tSec, side, family: kind === 'arm' ? 'unclear' : 'kick', aim: null, doubtful },
            ];
        });
    });

const doubted = (thrown: Thrown[]) => thrown.map((each) => ({ ...each, doubtful: true }));

/** Taunts, warm-ups and forms hold movements that are half a strike. */
const UNCLEAR_TAKES = /Victory|Taunt|WarmUp|Extended|Form|Backfist|Capoeira|DoubleKick|Lie|Crawl/;
const FAMILIES = {
    jab: 'straight',
    cross: 'straight',
    hook: 'hook',
    uppercut: 'uppercut',
    kick: 'kick',
} as const;

const readAccad = (folder: string): Recording[] =>
    readTable(join(folder, 'index.csv'))
        .filter(([file]) => !UNCLEAR_TAKES.test(file))
        .map(([file, framesPerSec, , type, side, peak]) => {
            const take = readTake(join(folder, file));
            if (!side) return { take, thrown: [] };
            const family = FAMILIES[type as keyof typeof FAMILIES];
            const aim = family === 'kick' ? null : file.includes('Body') ? 'body' : 'head';
            return {
                take,
                thrown: [
                    { tSec: +peak / +framesPerSec, side: sideSchema.parse(side), family, aim },
                ],
            };
        });

const CMU_PUNCHING = /^(13_|14_|17_|79_|80_|143_23|144_(13|14|20|21))/;
const CMU_KICKING = /^(135_|143_24|144_0[59])/;

const readCmu = (folder: string): Recording[] =>
    readdirSync(folder)
        .filter((file) => CMU_PUNCHING.test(file) || CMU_KICKING.test(file))
        .map((file) => {
            const take = readTake(join(folder, file));
            const arms = findSwings(take, 'arm');
            return {
                take,
                thrown: [
                    ...(CMU_PUNCHING.test(file) ? arms : doubted(arms)),
                    ...findSwings(take, 'leg'),
                ],
            };
        });

/** The makers' windows are loose, so the strike is put where the limb is furthest out in or near one. */
const WINDOW_SLACK_SEC = 0.4;

const readThaiBoxing = (folder: string): Recording[] =>
    groups(readTable(join(folder, 'events.csv')), ([file]) => file).map(([file, events]) => {
        const take = readBagWork(join(folder, file));
        const thrown = events.map(([, first, last, label]): Thrown => {
            const side = label.includes('left') ? 'left' : 'right';
            const family =
                (['kick', 'hook'] as const).find((name) => label.includes(name)) ?? 'straight';
            const times = range(
                +first / BAG_FRAMES_PER_SEC - WINDOW_SLACK_SEC,
                +last / BAG_FRAMES_PER_SEC + WINDOW_SLACK_SEC,
                STEP_SEC,
            );
            const tSec =
                greatest(times, (at: number) =>
                    (family === 'kick' ? footOut : fistOut)(take, side, at),
                ) ?? 0;
            const aim = (['head', 'body'] as const).find((name) => label.includes(name));
            return { tSec, side, family, aim: aim ?? (label.includes('low') ? 'legs' : null) };
        });
        return { take, thrown, flat: true };
    });

export const readRecordings = (folder: string) => ({
    accad: readAccad(join(folder, 'accad')),
    cmu: readCmu(join(folder, 'cmu')),
    thaiBoxing: readThaiBoxing(join(folder, 'thai-boxing')),
});
