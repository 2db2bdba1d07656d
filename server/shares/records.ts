import { and, eq, gt, inArray, not, sum, type SQL } from 'drizzle-orm';

import type { Share, SharedVideoState } from '~/contract/share';

import { holdAnalysis, publishChange } from '../analyses/records';
import type { Queries } from '../db/database';
import { analyses, shares, type AnalysisRow, type ShareRow } from '../db/schema';
import { videoFolder } from '../files';
import type { Services } from '../services';

export interface Link {
    share: ShareRow;
    analysis: AnalysisRow;
}

/** The clock decides, whether or not the daily job has run. */
export const videoStateOf = ({ video, videoExpiresAt }: ShareRow, now: Date): SharedVideoState =>
    video !== 'none' && now >= videoExpiresAt ? 'expired' : video;

export const linkPath = (token: string): string => `/s/${token}`;

export const toShare = ({ config, clock }: Services, row: ShareRow): Share => ({
    id: row.id,
    analysisId: row.analysisId,
    url: config.publicUrl + linkPath(row.token),
    createdAt: row.createdAt.toISOString(),
    videoExpiresAt: row.videoExpiresAt.toISOString(),
    video: videoStateOf(row, clock.now()),
    videoBytes: row.videoBytes,
    receivedBytes: row.receivedBytes,
});

export const isLiveShareOf = (analysisId: string | typeof analyses.id) =>
    and(eq(shares.analysisId, analysisId), not(shares.revoked));

export const holdsVideo = inArray(shares.video, ['uploading', 'processing', 'ready']);

/** A video counts in full from the moment that its link is made. */
export const sumVideoBytes = async (db: Queries, userId: string, now: Date): Promise<number> => {
    const [{ bytes }] = await db
        .select({ bytes: sum(shares.videoBytes) })
        .from(shares)
        .innerJoin(analyses, eq(analyses.id, shares.analysisId))
        .where(and(eq(analyses.userId, userId), holdsVideo, gt(shares.videoExpiresAt, now)));
    return Number(bytes);
};

const findLinkWhere = async (db: Queries, condition?: SQL): Promise<Link | undefined> => {
    const [link] = await db
        .select({ share: shares, analysis: analyses })
        .from(shares)
        .innerJoin(analyses, eq(analyses.id, shares.analysisId))
        .where(condition);
    return link;
};

export const findLink = (db: Queries, shareId: string) => findLinkWhere(db, eq(shares.id, shareId));

/** The token comes straight from a URL, so it may hold what PostgreSQL refuses. */
export const findLiveLink = async (db: Queries, token: string) =>
    /^[\w-]+$/.test(token)
        ? findLinkWhere(db, and(eq(shares.token, token), not(shares.revoked)))
        : undefined;

/** Holds the share's analysis, and reads the share as it is once the wait for that is over. */
export const holdLink = async (tx: Queries, shareId: string): Promise<Link | undefined> => {
    const link = await findLink(tx, shareId);
    return link && (await holdAnalysis(tx, link.analysis.id)) && findLink(tx, shareId);
};

export const changeShare = async (
    tx: Queries,
    share: ShareRow,
    now: Date,
    change: Partial<ShareRow>,
): Promise<ShareRow> => {
    await tx.update(shares).set(change).where(eq(shares.id, share.id));
    await publishChange(tx, share.analysisId, now);
    return { ...share, ...change };
};

/** Removes a held link's video, whole or partial, and records why. */
export const dropVideo = async (
    tx: Queries,
    { clock, files }: Services,
    link: Link,
    why: { video: SharedVideoState; revoked?: true },
): Promise<void> => {
    await changeShare(tx, link.share, clock.now(), {
        ...why,
        videoFileHandle: null,
        receivedBytes: 0,
    });
    await files.remove(videoFolder(link));
};
