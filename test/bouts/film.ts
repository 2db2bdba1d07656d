import { pairs, range } from 'd3-array';

import type { Span } from '~/contract/time';
import { between, joinSpans } from '~/engine/spans';
import type { Fight, Fighter, FightFrame } from '~/engine/tracking/fight';

import { makeLens } from './camera/lens';
import type { Seen } from './camera/see';
import { watch, type Viewing } from './camera/watch';
import type { Motion } from './motion';
import { perform } from './perform';
import type { BoutScript } from './script';

export interface Filming extends Viewing {
    framesPerSec?: number;
    cuts?: number[];
    /** The background gives nothing to follow, so the camera's own motion cannot be told. */
    plainBackground?: boolean;
}

/** A figure missing for less than this was overlooked, not out of the picture. */
const OVERLOOKED_SEC = 1;

const toFighter = ({ coarse, fine, joints, torso }: Seen): Fighter => ({
    box: coarse.box,
    joints,
    coarse: coarse.joints,
    fine,
    torso,
});

/** The Fight that faultless tracking would make of a motion. */
export const filmMotion = (motion: Motion, filming: Filming = {}): Fight => {
    const { framesPerSec = 30, cuts = [], plainBackground = false } = filming;
    const { durationSec } = motion;
    const [lens, seenAt] = [makeLens(filming), watch(motion, filming)];
    const frames: FightFrame[] = [];
    const missed: Span[] = [];

    for (const index of range(Math.ceil(durationSec * framesPerSec))) {
        const tSec = index / framesPerSec;
        const endSec = Math.min((index + 1) / framesPerSec, durationSec);
        const { target, opponent, contact } = seenAt(tSec);
        if (!target) {
            missed.push({ startSec: tSec, endSec });
            continue;
        }
        frames.push({
            tSec,
            spanSec: endSec - tSec,
            target: toFighter(target),
            opponent: opponent && toFighter(opponent),
            contact,
            identity: 0.98,
            camera: plainBackground ? null : lens.motion(frames.at(-1)?.tSec ?? tSec, tSec),
        });
    }

    return {
        startSec: 0,
        endSec: durationSec,
        aspectRatio: lens.aspectRatio,
        cuts,
        shots: pairs([0, ...cuts, durationSec]).map(([startSec, endSec]) => ({
            startSec,
            endSec,
            frames: between(frames, startSec, endSec),
        })),
        gaps: joinSpans(missed).map((gap) => ({
            ...gap,
            cause: gap.endSec - gap.startSec < OVERLOOKED_SEC ? 'hidden' : 'off_frame',
        })),
    };
};

export const film = (script: BoutScript, filming?: Filming): Fight =>
    filmMotion(perform(script), filming);
