import { isLegStrike } from '~/engine/measures/strikes/strike-type';
import { otherSide } from '~/engine/pose/skeleton';

import { stage } from '../motion/stage';
import type { Lesson } from './lesson';
import type { Luck } from '../lib/luck';
import type { Recording } from './recordings';

const LONGEST_SEC = 5;
/** People who perform for a camera move more slowly than people who fight. */
const SPEED = [1, 1.5] as const;

/** A few seconds of a recording, at another speed, perhaps mirrored, with an opponent in reach. */
export const replay = ({ take, thrown, flat }: Recording, luck: Luck): Lesson => {
    const [speed, mirrored] = [luck.between(...SPEED), luck.chance(0.5)];
    const gapMetres = luck.between(0.8, 1.35) + (thrown.some(isLegStrike) ? 0.25 : 0);
    const staged = stage(take, { mirrored, gapMetres });
    const durationSec = Math.min(LONGEST_SEC, take.durationSec / speed);
    const fromSec = luck.between(0, take.durationSec - durationSec * speed);
    return {
        flat,
        motion: { durationSec, at: (tSec) => staged.at(fromSec + tSec * speed) },
        thrown: {
            target: thrown.map((strike) => ({
                ...strike,
                tSec: (strike.tSec - fromSec) / speed,
                side: mirrored ? otherSide(strike.side) : strike.side,
            })),
        },
    };
};
