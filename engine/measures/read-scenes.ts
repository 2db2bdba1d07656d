import { DISCIPLINES, type Discipline } from '~/contract/disciplines';

import type { Fight } from '../tracking/fight';
import { readGuards } from './hands/read-guards';
import type { Scene } from './scene';
import { readStances } from './stance/read-stances';
import { findStrikes } from './strikes/find-strikes';

export const readScenes = ({ shots, aspectRatio }: Fight, discipline: Discipline): Scene[] => {
    const struck = shots
        .filter((shot) => shot.frames.length > 0)
        .map((shot) => {
            const footage = { ...shot, aspectRatio, rules: DISCIPLINES[discipline] };
            return {
                ...footage,
                strikes: findStrikes(footage, 'target'),
                opponentStrikes: findStrikes(footage, 'opponent'),
            };
        });
    const stances = readStances(struck, 'target');
    return struck.map((footage, index) => ({
        ...footage,
        stances: stances[index],
        guards: readGuards(footage, footage.strikes),
    }));
};
