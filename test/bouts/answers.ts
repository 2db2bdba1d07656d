import { sum } from 'd3-array';

import { otherSide } from '~/engine/pose/skeleton';
import { lengthOf } from '~/engine/spans';

import { listPostures, postureAt, type HeldPosture } from './figure/postures';
import { describeStrike } from './figure/strikes';
import type { Who } from './motion';
import { isStrike, type BoutScript } from './script';

/** What one figure of a script truly does, for a test to hold a reading against. */
export const answersFor = (script: BoutScript, who: Who = 'target') => {
    const moves = script[who] ?? [];
    const postures = listPostures(moves).map((posture, index, all) => ({
        ...posture,
        startSec: posture.at,
        endSec: all[index + 1]?.at ?? script.durationSec,
    }));
    const strikes = moves
        .filter(isStrike)
        .map(describeStrike)
        .map((strike) => {
            const { leadSide } = postureAt(postures, strike.at);
            return {
                ...strike,
                leadSide,
                side: strike.limb === 'lead' ? leadSide : otherSide(leadSide),
            };
        })
        .sort((a, b) => a.at - b.at);
    return {
        postures,
        strikes,
        /** The time spent in postures that pass the test. */
        secondsWhen: (test: (posture: HeldPosture) => boolean) =>
            sum(postures.filter(test), lengthOf),
    };
};
