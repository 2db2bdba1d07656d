import { least } from 'd3-array';

import type { Side } from '~/contract/charts';

import { indexesBetween } from '../../spans';
import type { HandReading, Scene } from '../scene';
import { isBehindBody, isBehindOpponent, isStretchedOut } from './blind-spots';
import { bandOf, isDown } from './height-scale';

const REACH_SEC = 0.14;
/** Below `seen` the wrist is as often a guess. */
const SCORE = { seen: 0.2, plain: 0.4 };
const CHANCE = { least: 0.6, most: 0.92, perScore: 0.6 };

/** A hand as the closer look at the upper body saw it, which is taken only where an arm peaks. */
export const closeLookAt = (
    { frames, guards }: Scene,
    side: Side,
    tSec: number,
): HandReading | null => {
    const index = least(
        indexesBetween(frames, tSec - REACH_SEC, tSec + REACH_SEC).filter(
            (at) => frames[at].target.arms,
        ),
        (at) => Math.abs(frames[at].tSec - tSec),
    );
    if (index === undefined) return null;
    const [{ arms, torso }, lines] = [frames[index].target, guards[index]];
    if (!arms || !lines) return null;
    const wrist = arms[`${side}Wrist`];
    if (isBehindOpponent(wrist, frames[index])) return null;
    const { y, score } = wrist;
    const height = (lines.downY - y) / torso;
    const guard = isDown(height) ? 'down' : 'up';
    const strayed = guard === 'up' && isStretchedOut({ joints: arms, torso }, side);
    if (score < SCORE.seen || strayed || isBehindBody({ joints: arms, torso }, side)) return null;
    const confidence = Math.min(CHANCE.most, CHANCE.least + CHANCE.perScore * score);
    return {
        height,
        band: bandOf(height),
        guard,
        forearm: score >= SCORE.plain ? 'plain' : 'fair',
        confidence,
    };
};
