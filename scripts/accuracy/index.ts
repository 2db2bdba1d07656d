import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildAnalyser } from '../build-analyser/build-analyser';
import { ROOT } from '../build-analyser/sources';
import { folderTrack } from '../lib/folder-track';
import { openAnalyser, type NodeAnalyser } from '../lib/node-analyser';
import { tabulate } from './figures';
import { analyseKept } from './kept-analysis';
import { FIGHTERS, labelsSchema } from './labels';
import { pictureMistakes } from './mistakes';
import { scoreAnalysis } from './score';
import type { Verdict } from './verdict';

const USAGE = 'Usage: npm run accuracy -- FOLDER [--fresh] [--cores N]';
const TRACKS = path.join(ROOT, '.cache/accuracy/tracks');
const SHEETS = path.join(ROOT, '.cache/accuracy/mistakes');

/** Each video under the folder that has a JSON file of the same name beside it. */
const findClips = (folder: string) => {
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();
    return files.flatMap((file) => {
        const { dir, name, ext } = path.parse(file);
        const labelFile = path.join(dir, `${name}.json`);
        if (file === labelFile || !ext || !files.includes(labelFile)) return [];
        const text = readFileSync(path.join(folder, labelFile), 'utf8');
        const labels = labelsSchema.parse(JSON.parse(text));
        return [{ clip: name, video: path.resolve(folder, file), labels }];
    });
};

const scoreClip = async (
    { clip, video, labels }: ReturnType<typeof findClips>[number],
    open: () => Promise<NodeAnalyser>,
): Promise<Verdict[]> => {
    const track = folderTrack(path.join(TRACKS, `${clip}-${statSync(video).size}`));
    const all: Verdict[] = [];
    for (const name of FIGHTERS) {
        console.error(`${clip}, fighter ${name}`);
        const { discipline, fighters } = labels;
        const job = { video, discipline, pick: fighters[name].pick, anyLength: true };
        const answers = await analyseKept(job, track, open);
        const verdicts = scoreAnalysis(labels, name, answers);
        const run = { video, track, labels, name, verdicts, moments: answers.moments };
        await pictureMistakes(run, path.join(SHEETS, `${clip}.${name}`), open);
        all.push(...verdicts);
    }
    return all;
};

const main = async () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { fresh: { type: 'boolean' }, cores: { type: 'string' } },
    });
    if (positionals.length !== 1) throw new Error(USAGE);
    const clips = findClips(positionals[0]);
    if (clips.length === 0) throw new Error(`No video in ${positionals[0]} has labels beside it.`);
    for (const folder of values.fresh ? [SHEETS, TRACKS] : [SHEETS]) {
        rmSync(folder, { recursive: true, force: true });
    }
    mkdirSync(SHEETS, { recursive: true });

    let analyser: Promise<NodeAnalyser> | undefined;
    const open = () =>
        (analyser ??= buildAnalyser().then(() =>
            openAnalyser({ cores: Number(values.cores ?? 0) }),
        ));
    const byClip = new Map<string, Verdict[]>();
    try {
        for (const clip of clips) byClip.set(clip.clip, await scoreClip(clip, open));
    } finally {
        await (await analyser)?.close();
    }
    console.log(`${tabulate(byClip)}\n\nContact sheets of the mistakes are in ${SHEETS}`);
};

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
