import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const ROOT = path.join(__dirname, '..');

/** Bundles our own code, and gives the source files that went in. Packages stay in node_modules. */
export const buildServer = async (outdir: string): Promise<string[]> => {
    await rm(outdir, { recursive: true, force: true });
    const { metafile } = await build({
        absWorkingDir: ROOT,
        entryPoints: ['server/main.ts', 'server/jobs-thread.ts'],
        outdir,
        bundle: true,
        packages: 'external',
        platform: 'node',
        target: 'node20',
        metafile: true,
    });
    await cp(path.join(ROOT, 'server/db/migrations'), path.join(outdir, 'migrations'), {
        recursive: true,
    });
    return Object.keys(metafile.inputs);
};

if (require.main === module) {
    void buildServer(path.join(ROOT, 'dist/server')).then(() => console.log('Built dist/server'));
}
