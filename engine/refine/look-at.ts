import { boxAround, growBox, type Box } from '../pose/geometry';
import type { Picture, PoseModels } from '../pose/models';
import type { Detection } from '../pose/skeleton';
import type { DetailFrame } from './detail';
import { findAgain, isSamePerson } from './match';
import type { Visit } from './schedule';

/** Room for a limb that leaves the box, as a share of the fighters' height. */
const WINDOW_MARGIN = 0.1;

export interface Sight extends Visit {
    picture: Picture;
}

const windowOn = ({ target, opponent }: Visit): Box => {
    const both = boxAround(
        [target, opponent ?? target].flatMap(({ box }) => [
            { x: box.left, y: box.top },
            { x: box.right, y: box.bottom },
        ]),
    );
    return growBox(both, (both.bottom - both.top) * WINDOW_MARGIN);
};

/** A person whom tracking only carried over a drop-out has no score. */
const ifSeen = (person: Detection | null) => (person && person.score > 0 ? person : null);

const findFighters = async (sight: Sight, models: PoseModels) => {
    const { target, opponent } = sight;
    if (sight.isStep) return { target: ifSeen(target), opponent: ifSeen(opponent) };
    const people = await models.findPeople(sight.picture, windowOn(sight), 'pair');
    return {
        target: findAgain(people, target, opponent),
        opponent: opponent && findAgain(people, opponent, target),
    };
};

/** Both fighters on one frame, or `null` when neither model finds the target. */
export const lookAt = async (
    sight: Sight,
    models: PoseModels,
    closely: boolean,
): Promise<DetailFrame | null> => {
    const { target, opponent } = await findFighters(sight, models);
    // MultiPose often loses a fighter in mid-kick. The close look then goes by the poses around it.
    const rough = (target ?? sight.target).joints;
    const fine = closely || !target ? await models.refine(sight.picture, rough) : null;
    const stayed = fine && isSamePerson(fine.joints, rough, (opponent ?? sight.opponent)?.joints);
    if (!target && !stayed) return null;
    return {
        tSec: sight.tSec,
        target: { coarse: target, fine: stayed ? fine : null },
        opponent: opponent && { coarse: opponent, fine: null },
    };
};
