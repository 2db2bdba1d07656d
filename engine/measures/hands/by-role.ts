import type { Role, Side } from '~/contract/charts';

import { otherSide } from '../../pose/skeleton';
import type { HandReading, Scene } from '../scene';

export interface SeenHand extends HandReading {
    side: Side;
    /** The frame's. */
    index: number;
}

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
    return reading ? { ...reading, side, index } : null;
};

export type Hands = Role | 'both';

/** "Both" is read by the higher hand, and only when both are seen. */
export const handsAt = (scene: Scene, index: number, hands: Hands): SeenHand | null => {
    if (hands !== 'both') return handAt(scene, index, hands);
    const [lead, rear] = [handAt(scene, index, 'lead'), handAt(scene, index, 'rear')];
    if (!lead?.guard || !rear?.guard) return null;
    return lead.height > rear.height ? lead : rear;
};
