import type { Span } from '~/contract/time';
import { contains } from '~/engine/spans';

import type { Body, BodyPoint, Motion, Who } from '../motion';
import { makeDice } from './dice';
import { makeLens, type Camera } from './lens';
import { seeBody } from './see';

/** A camera, and the mistakes of the pose models behind it. */
export interface Viewing extends Camera {
    seed?: number;
    /** The scatter of each joint, in torso lengths. The real models have about 0.05. */
    noise?: number;
    /** The share of frames on which a figure is not found. */
    dropouts?: number;
    /** The share of frames on which left and right legs are mistaken for each other. */
    swaps?: number;
    /** Joints that cannot be seen: the target's and throughout, unless said otherwise. */
    hidden?: readonly { joints: readonly BodyPoint[]; who?: Who; during?: Span }[];
}

/** What the pose models would report at any time, with no pixels drawn. */
export const watch = (motion: Motion, viewing: Viewing = {}) => {
    const { seed = 1, noise = 0.015, dropouts = 0, swaps = 0, hidden = [] } = viewing;
    const lens = makeLens(viewing);

    const see = (body: Body | null, figure: Who, tSec: number) => {
        const dice = makeDice(seed, tSec, Number(figure === 'target'));
        if (!body || dice.uniform() < dropouts) return null;
        return seeBody(body, {
            lens,
            tSec,
            dice,
            noise,
            legsSwapped: dice.uniform() < swaps,
            hidden: hidden.flatMap(({ joints, who = 'target', during }) =>
                who === figure && (!during || contains(during, tSec)) ? joints : [],
            ),
        });
    };

    return (tSec: number) => {
        const { target, opponent, contact } = motion.at(tSec);
        return {
            target: see(target, 'target', tSec),
            opponent: see(opponent, 'opponent', tSec),
            contact,
        };
    };
};
