import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { folderTrack } from '~/scripts/lib/folder-track';
import type { Clip } from '~/test/bouts/clips/clip';
import { POSE_PIECE, trackFolderOf } from '~/test/pose/run-tracks';

import { type Fight, startAnalysis, waitForReport } from './steps';

const folderOnPhone = (page: Page, analysisId: string) =>
    page.evaluateHandle(async (id) => {
        const root = await navigator.storage.getDirectory();
        const analyses = await root.getDirectoryHandle('analyses', { create: true });
        return analyses.getDirectoryHandle(id, { create: true });
    }, analysisId);

/** Keeps the poses of a finished analysis for the later tests of this run. */
export const keepPoses = async (page: Page, id: string, clip: Clip) => {
    const onPhone = await folderOnPhone(page, id);
    const pieces = await onPhone.evaluate(async (folder, wanted) => {
        const found: [string, Uint8Array][] = [];
        for await (const name of folder.keys()) {
            if (!wanted.test(name)) continue;
            const file = await (await folder.getFileHandle(name)).getFile();
            found.push([name, new Uint8Array(await file.arrayBuffer())]);
        }
        return found;
    }, POSE_PIECE);
    expect(pieces).not.toHaveLength(0);
    const track = folderTrack(trackFolderOf(clip));
    for (const [name, bytes] of pieces) await track.write(name, bytes);
};

const restorePoses = async (page: Page, id: string, clip: Clip) => {
    const kept = trackFolderOf(clip);
    const pieces = (await readdir(kept))
        .filter((name) => POSE_PIECE.test(name))
        .map(
            async (name) => [name, new Uint8Array(await readFile(path.join(kept, name)))] as const,
        );
    const onPhone = await folderOnPhone(page, id);
    await onPhone.evaluate(
        async (folder, files) => {
            for (const [name, bytes] of files) {
                const file = await folder.getFileHandle(name, { create: true });
                const stream = await file.createWritable();
                await stream.write(bytes);
                await stream.close();
            }
        },
        await Promise.all(pieces),
    );
};

/**
 * From the Library to the Report. The analysis resumes from the poses that this run has kept of the
 * clip, as it would after a restart, and the models make any that are missing. Returns its id.
 */
export const analyseFromKeptPoses = async (page: Page, fight: Fight): Promise<string> => {
    const id = await startAnalysis(page, fight, (draft) => restorePoses(page, draft, fight.clip));
    await waitForReport(page);
    await keepPoses(page, id, fight.clip);
    return id;
};
