import { range } from 'd3-array';

import { drill } from './drill';
import { drawExamples, type Example } from './examples';
import { makeLuck, type Luck } from '../lib/luck';
import type { readRecordings, Recording } from './recordings';
import { replay } from './replay';
import { spar } from './sparring/spar';

const replayOf = (recordings: Recording[]) => (luck: Luck) => replay(luck.oneOf(recordings), luck);

/** Every lesson of the fit, as a call that makes its examples. */
export const planLessons = ({ accad, cmu, thaiBoxing }: ReturnType<typeof readRecordings>) =>
    [
        { count: 2900, makeLesson: spar },
        { count: 700, makeLesson: drill },
        { count: 350, makeLesson: replayOf(accad) },
        { count: 250, makeLesson: replayOf(cmu) },
        { count: 300, makeLesson: replayOf(thaiBoxing) },
    ].flatMap(({ count, makeLesson }, source) =>
        range(count).map((index) => (): Example[] => {
            const luck = makeLuck(source, index);
            return drawExamples(makeLesson(luck), luck);
        }),
    );
