import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildAnalyser } from '../build-analyser/build-analyser';
import { ROOT } from '../build-analyser/sources';
import { checkReleaseSources } from './release-sources';

const OUT = path.join(ROOT, 'dist/phones');
const PLATFORMS = ['ios', 'android'] as const;
/** The analyser's page and the sample. Without them the app would need a network. */
const NEEDED_ASSETS = ['html', 'mp4'];

interface Exported {
    bundle: string;
    assets: { ext: string }[];
}

const readJson = (file: string) => JSON.parse(readFileSync(path.join(OUT, file), 'utf8'));

const exportBundles = () => {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode =
        process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const options = [...platforms, ...bytecode, '--source-maps', '--output-dir', OUT];
    execFileSync('npx', ['expo', 'export', ...options], { cwd: ROOT, stdio: 'inherit' });
};

const main = async () => {
    await buildAnalyser();
    exportBundles();
    for (const platform of PLATFORMS) {
        const { bundle, assets }: Exported = readJson('metadata.json').fileMetadata[platform];
        const sources: string[] = readJson(`${bundle}.map`).sources;
        checkReleaseSources(sources);
        const lacking = NEEDED_ASSETS.find((needed) => !assets.some(({ ext }) => ext === needed));
        if (lacking) throw new Error(`The ${platform} export has no ${lacking} asset.`);
        const megabytes = (statSync(path.join(OUT, bundle)).size / 1024 ** 2).toFixed(1);
        console.log(
            `${platform}: ${megabytes} MB from ${sources.length} files, none in dev/ or test/`,
        );
    }
};

void main();
