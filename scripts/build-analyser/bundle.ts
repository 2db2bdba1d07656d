import { build } from 'esbuild';

import { ROOT } from './sources';

/** The oldest web views that can decode video for us. */
const TARGETS = ['chrome97', 'safari16.4'];

/** One classic script for a page or a worker, from an entry named from the repository's root. */
export const bundle = async (entry: string, define?: Record<string, string>): Promise<string> => {
    const { outputFiles } = await build({
        absWorkingDir: ROOT,
        entryPoints: [entry],
        bundle: true,
        define,
        format: 'iife',
        target: TARGETS,
        minifyWhitespace: true,
        minifySyntax: true,
        write: false,
        logLevel: 'silent',
    });
    return outputFiles[0].text;
};
