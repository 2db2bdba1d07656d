import { sum } from 'd3-array';

import { distance } from '../../pose/geometry';
import { mapJoints, type FinePose, type JointName, type Skeleton } from '../../pose/skeleton';
import type { Fighter } from '../fight';

export type Pair = 'Eye' | 'Ear' | 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle';

/** Joints whose left and right labels the models swap together. */
export const ARMS: readonly Pair[] = ['Shoulder', 'Elbow', 'Wrist'];
export const LEGS: readonly Pair[] = ['Hip', 'Knee', 'Ankle'];
export const WHOLE_BODY: readonly Pair[] = ['Eye', 'Ear', ...ARMS, ...LEGS];

export const swapSides = <Value>(
    joints: Record<JointName, Value>,
    pairs: readonly Pair[],
): Record<JointName, Value> => {
    const swapped = mapJoints((name) => joints[name]);
    for (const pair of pairs) {
        swapped[`left${pair}`] = joints[`right${pair}`];
        swapped[`right${pair}`] = joints[`left${pair}`];
    }
    return swapped;
};

const swapFineSides = (fine: FinePose, pairs: readonly Pair[]): FinePose => {
    const { leftHeel, leftToe, rightHeel, rightToe } = fine.feet;
    return {
        score: fine.score,
        joints: swapSides(fine.joints, pairs),
        world: swapSides(fine.world, pairs),
        feet: pairs.includes('Ankle')
            ? { leftHeel: rightHeel, leftToe: rightToe, rightHeel: leftHeel, rightToe: leftToe }
            : fine.feet,
    };
};

/** How much better two skeletons agree with one's sides swapped, as a length. Negative when worse. */
export const gainFromSwap = (a: Skeleton, b: Skeleton, pairs: readonly Pair[]): number =>
    sum(pairs, (pair) => {
        const [left, right] = [`left${pair}`, `right${pair}`] as const;
        const kept = distance(a[left], b[left]) + distance(a[right], b[right]);
        return kept - distance(a[left], b[right]) - distance(a[right], b[left]);
    });

export const swapFighterSides = (fighter: Fighter, pairs: readonly Pair[]): Fighter => ({
    ...fighter,
    joints: swapSides(fighter.joints, pairs),
    coarse: fighter.coarse && swapSides(fighter.coarse, pairs),
    arms: fighter.arms && swapSides(fighter.arms, pairs),
    fine: fighter.fine && swapFineSides(fighter.fine, pairs),
});

/** The skeleton with its arms and its legs each labelled as another's are. */
export const alignSides = (joints: Skeleton, to: Skeleton): Skeleton =>
    [ARMS, LEGS].reduce(
        (aligned, pairs) =>
            gainFromSwap(aligned, to, pairs) > 0 ? swapSides(aligned, pairs) : aligned,
        joints,
    );
