import {
    existsSync,
    mkdirSync,
    readdirSync,
    readFileSync,
    renameSync,
    writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { range } from 'd3-array';

import { MODEL_FILE_NAMES } from '~/analyser/models/assets';
import { PAGE_POLICY } from '~/analyser/page/policy';

import { bundle } from './bundle';
import { prepareAssets } from './prepare-assets';
import { ROOT, sha256 } from './sources';

const GENERATED = path.join(ROOT, 'generated');

/** The page decodes a piece at a time: a whole asset as text would stay in memory for a while. */
const PIECE_BYTES = 48 * 1024;

const embed = (name: string, content: string | Uint8Array) => {
    // Weights hardly shrink, and stored as they are they unpack at once.
    const level = MODEL_FILE_NAMES.some((model) => model === name) ? 0 : 6;
    const packed = gzipSync(content, { level });
    return range(0, packed.length, PIECE_BYTES)
        .map((start) => packed.toString('base64', start, start + PIECE_BYTES))
        .map((text) => `<script type="text/plain" class="${name}">${text}</script>`)
        .join('\n');
};

/** Makes the file again only when its inputs changed. Builds that run at once never see half a file. */
const generate = (name: string, inputs: string[], make: () => string[]): string => {
    const file = path.join(GENERATED, name);
    const stamp = `<!-- ${sha256(inputs.join())} -->`;
    if (existsSync(file) && readFileSync(file).includes(stamp, -stamp.length)) return file;
    const draft = `${file}.${process.pid}`;
    mkdirSync(GENERATED, { recursive: true });
    writeFileSync(draft, [...make(), stamp].join('\n'));
    renameSync(draft, file);
    return file;
};

/** Bundles the analyser, its runtime and its models into one page, and gives that page's path. */
export const buildAnalyser = async (): Promise<string> => {
    const recipe = [
        ...[__dirname, path.join(ROOT, 'scripts/models')].flatMap((folder) =>
            readdirSync(folder).map((name) => path.join(folder, name)),
        ),
        path.join(ROOT, 'analyser/models/assets.ts'),
        path.join(ROOT, 'node_modules/@litertjs/core/package.json'),
    ].map((file) => sha256(readFileSync(file)));
    const assets = generate('analyser-assets.txt', recipe, () =>
        Object.entries(prepareAssets()).map(([name, bytes]) => embed(name, bytes)),
    );
    const worker = await bundle('analyser/workers/main.ts');
    const conductor = await bundle('analyser/conductor/main.ts');
    const ENGINE_EDITION = `'${sha256(worker + conductor)}'`;
    const page = await bundle('analyser/main.ts', { ENGINE_EDITION });
    return generate('analyser.html', [...recipe, page], () => [
        '<!doctype html>',
        '<html lang="en"><meta charset="utf-8"><title>Tapework analyser</title>',
        `<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">`,
        '<body>',
        readFileSync(assets, 'utf8'),
        embed('worker', worker),
        embed('conductor', conductor),
        `<script>${page}</script>`,
    ]);
};
