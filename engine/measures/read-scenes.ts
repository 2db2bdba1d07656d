import { DISCIPLINES, type Discipline } from '~/contract/disciplines';

import type { Fight } from '../tracking/fight';
import { readGuards } from './hands/read-guards';
import type { Scene } from './scene';
import { readStances } from './stance/read-stances';
import { findStrikes } from './strikes/find-strikes';

export const readScenes = ({ shots, aspectRatio }: Fight, discipline: Discipline): Scene[] =>
    shots
        .filter((shot) => shot.frames.length > 0)
        .map((shot) => {
            const footage = { ...shot, aspectRatio, rules: DISCIPLINES[discipline] };
            const strikes = findStrikes(footage, 'target');
            return {
                ...footage,
                strikes,
                opponentStrikes: findStrikes(footage, 'opponent'),
                stances: readStances(footage, strikes),
                guards: readGuards(footage, strikes),
            };
        });
