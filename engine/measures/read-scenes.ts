import { DISCIPLINES, type Discipline } from '~/contract/disciplines';

import type { Fight } from '../tracking/fight';
import { readGuards } from './hands/read-guards';
import { readSteps } from './movement/travel';
import type { Footage, Scene, Strike, Who } from './scene';
import { readStances } from './stance/read-stances';
import { findStrikes } from './strikes/find-strikes';

/** Takes the readings that several measures share, once for each shot. */
export const readScenes = (
    { shots, aspectRatio }: Fight,
    discipline: Discipline,
    strikesOf: (footage: Footage, who: Who) => Strike[] = findStrikes,
): Scene[] => {
    const struck = shots
        .filter((shot) => shot.frames.length > 0)
        .map((shot) => {
            const footage = { ...shot, aspectRatio, rules: DISCIPLINES[discipline] };
            return {
                ...footage,
                strikes: strikesOf(footage, 'target'),
                opponentStrikes: strikesOf(footage, 'opponent'),
            };
        });
    const stances = readStances(struck, 'target');
    return struck.map((footage, index) => ({
        ...footage,
        stances: stances[index],
        guards: readGuards(footage, footage.strikes),
        steps: readSteps(footage),
    }));
};
