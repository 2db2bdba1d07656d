import { hipCentre, shoulderCentre } from '../../pose/skeleton';
import type { FightFrame } from '../../tracking/fight';
import type { Footage, GuardReading, Strike } from '../scene';
import { hasBorrowedHead } from './blind-spots';
import { GLOVE } from './height-scale';
import { readHand } from './read-hand';

/** In torso lengths. */
const NOSE_TO_CHIN = 0.15;
const HEAD_SEEN_SCORE = 0.3;
/** With the trunk leaning further, as in a duck, height says little about cover. */
const MOST_LEAN_RADIANS = Math.PI / 4;

const chinLineOf = ({ contact, target: { joints, torso } }: FightFrame): number | null => {
    const [shoulders, hips] = [shoulderCentre(joints), hipCentre(joints)];
    const lean = Math.atan2(Math.abs(shoulders.x - hips.x), hips.y - shoulders.y);
    if (contact !== 'apart' || joints.nose.score < HEAD_SEEN_SCORE || lean > MOST_LEAN_RADIANS) {
        return null;
    }
    // A chin tucked under the shoulders does not make a hand at the chest a raised one.
    return Math.min(joints.nose.y + NOSE_TO_CHIN * torso, shoulders.y);
};

export const readGuards = (
    { frames, rules }: Footage,
    strikes: Strike[],
): (GuardReading | null)[] => {
    const lines = frames.map((frame) => {
        const chinY = chinLineOf(frame);
        return chinY === null || hasBorrowedHead(frame, frames)
            ? null
            : {
                  chinY,
                  downY: chinY + GLOVE[rules.gloves] * frame.target.torso,
              };
    });
    const left = readHand(frames, lines, strikes, 'left');
    const right = readHand(frames, lines, strikes, 'right');
    return lines.map((line, index) => line && { ...line, left: left[index], right: right[index] });
};
