import { and, eq, lte, or } from 'drizzle-orm';

import { shares } from '../db/schema';
import type { Services } from '../services';
import { after, DAY_MS } from '../time';
import { dropVideo, holdLink, holdsVideo, videoStateOf } from './records';

const ABANDONED_AFTER_MS = 7 * DAY_MS;

/** Deletes the videos that have expired, and the uploads that were given up. */
export const sweepVideos = async (services: Services): Promise<void> => {
    const { db, clock, log } = services;
    const now = clock.now();
    const isDue = or(
        and(holdsVideo, lte(shares.videoExpiresAt, now)),
        and(
            eq(shares.video, 'uploading'),
            lte(shares.lastPieceAt, after(now, -ABANDONED_AFTER_MS)),
        ),
    );

    for (const { id } of await db.select({ id: shares.id }).from(shares).where(isDue)) {
        await db
            .transaction(async (tx) => {
                const link = await holdLink(tx, id);
                // Its owner may have come back since the list was read.
                if (!link || !(await tx.$count(shares, and(eq(shares.id, id), isDue)))) return;
                const expired = videoStateOf(link.share, now) === 'expired';
                await dropVideo(tx, services, link, { video: expired ? 'expired' : 'failed' });
            })
            .catch((err) => log.error({ err, shareId: id }, 'shared video not deleted'));
    }
};
