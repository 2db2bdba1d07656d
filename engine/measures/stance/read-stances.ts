import { mean } from 'd3-array';

import { between } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { facingOf } from '../range';
import type { Footage, StanceReading, Strike } from '../scene';

const VOTE_SEC = 1.5;

/** How far the left joint is ahead of the right, in torso lengths. */
const leftAhead = (frame: FightFrame, part: 'Ankle' | 'Shoulder'): number | undefined => {
    const facing = facingOf(frame);
    const { joints, torso } = frame.target;
    const [left, right] = [joints[`left${part}`], joints[`right${part}`]];
    if (!facing?.sideOn || Math.min(left.score, right.score) < 0.4) return undefined;
    return ((left.x - right.x) * facing.toward.x + (left.y - right.y) * facing.toward.y) / torso;
};

export const readStances = ({ frames }: Footage, _strikes: Strike[]): StanceReading[] =>
    frames.map((frame) => {
        const near = between(frames, frame.tSec - VOTE_SEC, frame.tSec + VOTE_SEC);
        const feet = mean(near, (other) => leftAhead(other, 'Ankle'));
        const ahead = feet ?? mean(near, (other) => leftAhead(other, 'Shoulder')) ?? 0;
        if (Math.abs(ahead) < 0.1) return { stance: null, leadSide: null, confidence: 0 };
        return {
            stance: feet === undefined ? null : ahead > 0 ? 'orthodox' : 'southpaw',
            leadSide: ahead > 0 ? 'left' : 'right',
            confidence: Math.min(0.95, 0.5 + Math.abs(ahead)),
        };
    });
