import { and, eq, sql } from 'drizzle-orm';

import { shares } from '../db/schema';
import { uploadHandle, videoFolder } from '../files';
import { MAX_ATTEMPTS, type Job } from '../jobs/queue';
import type { Services } from '../services';
import { changeShare, dropVideo, findLink, holdLink, type Link } from './records';
import { remux } from './remux';

const isProcessing = eq(shares.video, 'processing');

const makeCleanCopy = async ({ files, log }: Services, link: Link): Promise<string | null> => {
    if (link.share.attempts > MAX_ATTEMPTS) return null;
    try {
        return `${videoFolder(link)}/${await remux(files.pathOf(uploadHandle(link)))}`;
    } catch (err) {
        // A full or failing disk is not the video's fault, so that is tried again.
        const { syscall, code } = err as NodeJS.ErrnoException;
        if (syscall && code !== 'ENOENT') throw err;
        log.warn({ err, shareId: link.share.id }, 'shared video not usable');
        return null;
    }
};

/** Replaces a finished upload with a copy that has no metadata. */
export const prepareVideoJob: Job = {
    name: 'prepare_video',
    unfinished: (db) => db.select({ id: shares.id }).from(shares).where(isProcessing),

    run: async (services, id) => {
        const { db, clock, files } = services;
        await db
            .update(shares)
            .set({ attempts: sql`${shares.attempts} + 1` })
            .where(and(eq(shares.id, id), isProcessing));
        const started = await findLink(db, id);
        if (started?.share.video !== 'processing') return;
        const videoFileHandle = await makeCleanCopy(services, started);

        await db.transaction(async (tx) => {
            const link = await holdLink(tx, id);
            // Revoked or deleted meanwhile, which took the folder and both files with it.
            if (link?.share.video !== 'processing') return;
            if (!videoFileHandle) return dropVideo(tx, services, link, { video: 'failed' });
            await changeShare(tx, link.share, clock.now(), { video: 'ready', videoFileHandle });
            await files.remove(uploadHandle(link));
        });
    },
};
