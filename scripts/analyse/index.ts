import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { disciplineSchema } from '~/contract/disciplines';
import { formatClock } from '~/contract/time';

import { withScratchTrack } from '../lib/folder-track';
import { openAnalyser } from '../lib/node-analyser';
import { analyseFile } from './analyse-file';

const USAGE =
    'npm run -s analyse -- VIDEO --discipline boxing --pick T,X,Y --out FILE [--mirrored] [--any-length]';

const fraction = z.number().min(0).max(1);

const argumentsSchema = z.object({
    video: z.string('Name one video'),
    discipline: disciplineSchema,
    pick: z
        .string()
        .transform((text) => text.split(',').map(parseFloat))
        .pipe(z.tuple([z.number().min(0), fraction, fraction])),
    out: z.string(),
    mirrored: z.boolean().optional(),
    anyLength: z.boolean().optional(),
});

const readArguments = () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            discipline: { type: 'string' },
            pick: { type: 'string' },
            out: { type: 'string' },
            mirrored: { type: 'boolean' },
            'any-length': { type: 'boolean' },
        },
    });
    const video = positionals.length === 1 ? positionals[0] : undefined;
    const parsed = argumentsSchema.safeParse({ ...values, video, anyLength: values['any-length'] });
    if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\nUsage: ${USAGE}`);
    return parsed.data;
};

const main = async () => {
    const { out, ...job } = readArguments();
    await mkdir(path.dirname(out), { recursive: true });
    const analyser = await openAnalyser();
    const analysis = await withScratchTrack((track) =>
        analyseFile(analyser, { ...job, track }),
    ).finally(() => analyser.close());
    await writeFile(out, JSON.stringify(analysis));
    if (analysis.brokeAtSec !== undefined)
        console.error(
            `The video is damaged at ${formatClock(analysis.brokeAtSec)}. The report ends there.`,
        );
};

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
