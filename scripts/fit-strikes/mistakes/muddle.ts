import { sideSchema } from '~/contract/charts';
import { LIMBS } from '~/engine/measures/strikes/limbs';
import { JOINT_NAMES, type JointName, type Skeleton } from '~/engine/pose/skeleton';
import { pointBetween } from '~/engine/tracking/body';

import type { Luck } from '../../lib/luck';
import type { Truth } from './truth';

type Muddle = (joints: Skeleton, luck: Luck, own: Truth, neighbour: Truth | null) => void;

const LEG_ENDS = ['leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle'] as const;

const shift = (joints: Skeleton, names: readonly JointName[], dx: number, dy: number) => {
    for (const name of names)
        Object.assign(joints[name], { x: joints[name].x + dx, y: joints[name].y + dy });
};

/** Ways in which a model gets a whole part of a body wrong. Each changes the skeleton in place. */
export const MUDDLES = {
    armOfAnother: (joints, { between, normal, oneOf }, { trunk, torso }, neighbour) => {
        const toNeighbour = neighbour ? neighbour.trunk[1].x - trunk[1].x : torso * normal();
        const names = Object.values(LIMBS.arm[oneOf(sideSchema.options)]);
        shift(joints, names, toNeighbour * between(0.4, 1), 0.2 * torso * normal());
    },
    legsAnywhere: (joints, { between, normal }, { trunk, torso }) => {
        const [hips, trust] = [trunk[3], between(0, 1)];
        for (const name of LEG_ENDS) {
            const length = torso * (name.endsWith('Knee') ? 0.8 : 1.5);
            joints[name] = {
                x: hips.x + 0.35 * length * normal(),
                y: hips.y + length * between(-0.2, 1),
                score: joints[name].score * trust,
            };
        }
    },
    shrunk: (joints, { between, normal }, { trunk, torso }) => {
        const share = between(0.3, 0.7);
        for (const name of JOINT_NAMES) {
            Object.assign(joints[name], pointBetween(joints[name], trunk[1], share));
            shift(joints, [name], 0.15 * torso * normal(), 0.15 * torso * normal());
        }
    },
    wrongFighter: (joints, { between }, _, neighbour) => {
        if (!neighbour) return;
        const share = between(0.4, 1);
        for (const name of JOINT_NAMES)
            Object.assign(joints[name], pointBetween(joints[name], neighbour.joints[name], share));
    },
} satisfies Record<string, Muddle>;
