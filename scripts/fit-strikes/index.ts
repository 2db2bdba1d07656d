import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { range } from 'd3-array';

import { drawExamples } from './examples';
import type { Lesson } from './lesson';
import { makeLuck, type Luck } from './luck';
import { readRecordings, type Recording } from './recordings';
import { replay } from './replay';
import { spar } from './sparring/spar';
import { train } from './train';

const USAGE = 'Usage: npm run fit:strikes -- MOTION_FOLDER [--effort 1] [--seed 1] [--out FILE]';

/** How many lessons come from each source, and how each network is built, at an effort of 1. */
const LESSONS = { sparring: 3000, accad: 1200, cmu: 500, thaiBoxing: 700 };
const NETWORKS = {
    arm: { hidden: [48, 24], steps: 900_000 },
    leg: { hidden: [24, 16], steps: 400_000 },
};

const main = () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            effort: { type: 'string', default: '1' },
            seed: { type: 'string', default: '1' },
            out: { type: 'string', default: 'engine/measures/strikes/weights.json' },
        },
    });
    if (positionals.length !== 1) throw new Error(USAGE);
    const [effort, seed] = [Number(values.effort), Number(values.seed)];

    const { accad, cmu, thaiBoxing } = readRecordings(positionals[0]);
    const replayOf = (recordings: Recording[]) => (luck: Luck) =>
        replay(luck.oneOf(recordings), luck);
    const sources: [number, (luck: Luck) => Lesson][] = [
        [LESSONS.sparring, spar],
        [LESSONS.accad, replayOf(accad)],
        [LESSONS.cmu, replayOf(cmu)],
        [LESSONS.thaiBoxing, replayOf(thaiBoxing)],
    ];
    const examples = sources.flatMap(([count, makeLesson], source) =>
        range(count * effort).flatMap((index) => {
            const luck = makeLuck(seed, source, index);
            return drawExamples(makeLesson(luck), luck);
        }),
    );

    const fit = (kind: keyof typeof NETWORKS) => {
        const own = examples.filter((example) => example.kind === kind);
        console.log(
            `Fitting the ${kind} network on ${own.length} candidates`,
            process.cpuUsage().user / 1e6,
        );
        return train(own, NETWORKS[kind].hidden, NETWORKS[kind].steps * effort, seed);
    };
    const weights = { arm: fit('arm'), leg: fit('leg') };
    writeFileSync(values.out, `${JSON.stringify(weights, null, 4)}\n`);
};

main();
