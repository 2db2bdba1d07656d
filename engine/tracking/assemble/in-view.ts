import { growBox, type Box } from '../../pose/geometry';
import { hipCentre, type Detection, type Joint, type JointName } from '../../pose/skeleton';
import { AT_EDGE, isInside, sizeOf } from '../body';

/** The finding model pins a joint that is outside the picture this near to its edge. */
const PINNED = 0.012;
/** The room under the hips that a standing leg needs, in torso lengths. */
const LEG_ROOM = { Knee: 0.55, Ankle: 1.15 };

/** Tells whether a joint of this person can really be where a model put it. */
export const viewOf = (person: Detection, content: Box) => {
    const { bottom } = content;
    const inner = growBox(content, -PINNED);
    const hips = hipCentre(person.joints);
    const room =
        person.box.bottom < bottom - AT_EDGE ? Infinity : (bottom - hips.y) / sizeOf(person);
    return (name: JointName, joint: Joint): boolean => {
        // The models fold legs that the picture cuts off into the shorts. Only a raised leg is real.
        const isCutOff = Object.entries(LEG_ROOM).some(
            ([part, needed]) => name.endsWith(part) && room < needed,
        );
        return isInside(joint, inner) && !(isCutOff && joint.y > hips.y);
    };
};
