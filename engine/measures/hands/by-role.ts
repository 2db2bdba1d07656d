import type { Role, Side } from '~/contract/charts';

import { otherSide } from '../../pose/skeleton';
import type { HandReading, Scene } from '../scene';
import { isDown } from './height-scale';

export interface SeenHand extends HandReading {
    side: Side;
    /** The frame's. */
    index: number;
}

/** The chance that a rear hand which reads as down is down, when it is not in plain view. */
const DOUBTFUL_REAR = 0.55;

/** A rear glove tucked under the chin hides its forearm, and the models then put the wrist low. */
export const mayBeTucked = (role: Role | null, { height, forearm }: HandReading): boolean =>
    role !== 'lead' && isDown(height) && forearm !== 'plain';

/** The hand that plays this role on a frame, so that lead and rear follow a stance switch. */
export const handAt = (
    { stances, guards }: Pick<Scene, 'stances' | 'guards'>,
    index: number,
    role: Role,
): SeenHand | null => {
    const { leadSide } = stances[index];
    if (!leadSide) return null;
    const side = role === 'lead' ? leadSide : otherSide(leadSide);
    const reading = guards[index]?.[side];
    if (!reading) return null;
    if (!mayBeTucked(role, reading)) return { ...reading, side, index };
    return reading.forearm === 'fair'
        ? { ...reading, confidence: DOUBTFUL_REAR, side, index }
        : null;
};

export type Hands = Role | 'both';

/** "Both" is read by the higher hand, and only when both are seen. */
export const handsAt = (scene: Scene, index: number, hands: Hands): SeenHand | null => {
    if (hands !== 'both') return handAt(scene, index, hands);
    const [lead, rear] = [handAt(scene, index, 'lead'), handAt(scene, index, 'rear')];
    if (!lead?.guard || !rear?.guard) return null;
    const confidence = Math.min(lead.confidence, rear.confidence);
    return { ...(lead.height > rear.height ? lead : rear), confidence };
};
