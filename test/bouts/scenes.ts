import type { Discipline } from '~/contract/disciplines';
import { readScenes } from '~/engine/measures/read-scenes';
import type { Scene, Strike } from '~/engine/measures/scene';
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
): Scene[] =>
    readScenes(film(script, filming), discipline, (shot, who) => trueStrikes(script, who, shot));
