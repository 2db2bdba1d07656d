import { DISCIPLINES, type Discipline } from '~/contract/disciplines';
import { readGuards } from '~/engine/measures/hands/read-guards';
import type { Scene, Strike } from '~/engine/measures/scene';
import { readStances } from '~/engine/measures/stance/read-stances';
import { contains, nearestIndex } from '~/engine/spans';
import type { Shot } from '~/engine/tracking/fight';

import { answersFor } from './answers';
import { film, type Filming } from './film';
import type { Who } from './motion';
import type { BoutScript } from './script';

const trueStrikes = (script: BoutScript, who: Who, shot: Shot): Strike[] =>
    answersFor(script, who)
        .strikes.filter(({ at }) => contains(shot, at))
        .map(({ at, strike, startSec, returnSec, side, aim }) => ({
            startSec,
            tSec: shot.frames[nearestIndex(shot.frames, at)].tSec,
            returnSec,
            side,
            family: strike === 'jab' || strike === 'cross' ? 'straight' : strike,
            aim,
            confidence: 1,
            familyConfidence: 1,
        }));

/** Scenes that hold the script's own strikes, to test a measure apart from the finding of strikes. */
export const scenesOf = (
    script: BoutScript,
    { discipline = 'boxing', ...filming }: Filming & { discipline?: Discipline } = {},
): Scene[] => {
    const { shots, aspectRatio } = film(script, filming);
    return shots.map((shot) => {
        const footage = { ...shot, aspectRatio, rules: DISCIPLINES[discipline] };
        const strikes = trueStrikes(script, 'target', shot);
        const opponentStrikes = trueStrikes(script, 'opponent', shot);
        return {
            ...footage,
            strikes,
            opponentStrikes,
            stances: readStances([{ ...footage, strikes, opponentStrikes }], 'target')[0],
            guards: readGuards(footage, strikes),
        };
    });
};
