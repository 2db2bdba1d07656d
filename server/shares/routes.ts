import { eq } from 'drizzle-orm';

import { SHARED_VIDEO_DAYS } from '~/contract/limits';

import { holdUser } from '../account/records';
import { holdOwnAnalysis, publishChange } from '../analyses/records';
import { shares, type ShareRow } from '../db/schema';
import { uploadHandle } from '../files';
import { ApiError, notFound } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { enqueue } from '../jobs/queue';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { after, DAY_MS } from '../time';
import {
    changeShare,
    dropVideo,
    findLink,
    holdLink,
    isLiveShareOf,
    sumVideoBytes,
    toShare,
    videoStateOf,
    type Link,
} from './records';

const own = (link: Link | undefined, userId: string): Link => {
    if (link?.analysis.userId !== userId) throw notFound();
    return link;
};

const live = (link: Link): Link => {
    if (link.share.revoked) throw new ApiError('deleted', 'This link was revoked.');
    return link;
};

/** Sharing again gives a link the video that it lacks, or that it was getting from another file. */
const wantsVideo = (share: ShareRow, videoBytes: number | null, now: Date): boolean => {
    const state = videoStateOf(share, now);
    if (videoBytes === null || state === 'processing' || state === 'ready') return false;
    return state !== 'uploading' || share.videoBytes !== videoBytes;
};

type Names = 'createShare' | 'getShare' | 'sendVideoPiece' | 'revokeShare';

export const shareRoutes = (services: Services): Handlers<Names> => {
    const { db, clock, config, files } = services;

    return {
        createShare: ({ userId, body: { id, analysisId, videoBytes } }) =>
            db.transaction(async (tx) => {
                const now = clock.now();
                await holdUser(tx, userId);
                const analysis = await holdOwnAnalysis(tx, userId, analysisId);
                const resent = await findLink(tx, id);
                if (resent && live(own(resent, userId)).analysis.id !== analysis.id) {
                    throw notFound();
                }
                if (analysis.revision === 0) {
                    throw new ApiError(
                        'upload_incomplete',
                        'The report is not ready to share yet.',
                    );
                }

                const [share] = await tx.select().from(shares).where(isLiveShareOf(analysisId));
                if (share && !wantsVideo(share, videoBytes, now)) return toShare(services, share);
                // An upload that is replaced stops counting. The first new piece overwrites its file.
                if (share) await changeShare(tx, share, now, { video: 'none' });
                const usedBytes = await sumVideoBytes(tx, userId, now);
                if (videoBytes && usedBytes + videoBytes > config.videoQuotaBytes) {
                    throw new ApiError(
                        'quota_exceeded',
                        'There is no room for another shared video. Revoke a link first.',
                    );
                }

                const upload = {
                    video: videoBytes ? 'uploading' : 'none',
                    videoBytes,
                    receivedBytes: 0,
                    attempts: 0,
                    lastPieceAt: now,
                    createdAt: now,
                    videoExpiresAt: after(now, SHARED_VIDEO_DAYS * DAY_MS),
                } as const;
                const [row] = await tx
                    .insert(shares)
                    .values({ id: share?.id ?? id, analysisId, token: randomToken(), ...upload })
                    .onConflictDoUpdate({ target: shares.id, set: upload })
                    .returning();
                await publishChange(tx, analysisId, now);
                return toShare(services, row);
            }),

        getShare: async ({ userId, params }) =>
            toShare(services, live(own(await findLink(db, params.id), userId)).share),

        sendVideoPiece: ({ userId, params, query: { offset }, body: piece }) =>
            db.transaction(async (tx) => {
                const now = clock.now();
                const link = live(own(await holdLink(tx, params.id), userId));
                const { share } = link;
                const [from, end] = [share.receivedBytes, offset + piece.length];
                if (videoStateOf(share, now) !== 'uploading' || end <= from)
                    return toShare(services, share);
                if (offset > from) {
                    throw new ApiError('wrong_offset', `The next piece starts at byte ${from}.`);
                }
                if (end > (share.videoBytes ?? 0)) {
                    throw new ApiError('too_large', 'The video is larger than was announced.');
                }

                await files.write(uploadHandle(link), piece.subarray(from - offset), from);
                const progress = { receivedBytes: end, lastPieceAt: now };
                if (end !== share.videoBytes) {
                    await tx.update(shares).set(progress).where(eq(shares.id, share.id));
                    return toShare(services, { ...share, ...progress });
                }
                await enqueue(tx, 'prepare_video', share.id);
                return toShare(
                    services,
                    await changeShare(tx, share, now, { ...progress, video: 'processing' }),
                );
            }),

        revokeShare: ({ userId, params }) =>
            db.transaction(async (tx) => {
                const link = own(await holdLink(tx, params.id), userId);
                if (link.share.revoked) return;
                await dropVideo(tx, services, link, { video: 'none', revoked: true });
            }),
    };
};
