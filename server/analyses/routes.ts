import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { desc, eq } from 'drizzle-orm';

import { requireEntitlement } from '../account/entitlement';
import { holdUser } from '../account/records';
import { analyses, deletedAnalyses, reports, shares } from '../db/schema';
import { analysisFolder } from '../files';
import { ApiError, notFound } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { isLiveShareOf, toShare } from '../shares/records';
import { readKeyFrames } from './key-frames';
import {
    holdAnalysis,
    holdOwnAnalysis,
    isOwn,
    publishChange,
    refuseMissing,
    toSummary,
    wasDeleted,
} from './records';

/** Plans are unlimited. This is past any use by people, and stops a runaway script. */
const ANALYSES_PER_USER = 10_000;

type Names =
    | 'listAnalyses'
    | 'createAnalysis'
    | 'changeAnalysis'
    | 'getAnalysis'
    | 'getKeyFrames'
    | 'deleteAnalysis';

export const analysisRoutes = (services: Services): Handlers<Names> => {
    const { db, clock, files } = services;

    return {
        listAnalyses: async ({ userId }) => {
            const rows = await db
                .select()
                .from(analyses)
                .where(eq(analyses.userId, userId))
                .orderBy(desc(analyses.createdAt));
            const deleted = await db
                .select()
                .from(deletedAnalyses)
                .where(eq(deletedAnalyses.userId, userId));
            return { analyses: rows.map(toSummary), deletedIds: deleted.map(({ id }) => id) };
        },

        createAnalysis: ({ userId, params: { id }, body }) =>
            db.transaction(async (tx) => {
                await holdUser(tx, userId);
                const known = await holdAnalysis(tx, id);
                if (known?.userId === userId) return toSummary(known);
                if (known || (await wasDeleted(tx, userId, id)))
                    return refuseMissing(tx, userId, id);

                await requireEntitlement(tx, userId, clock.now());
                if ((await tx.$count(analyses, eq(analyses.userId, userId))) >= ANALYSES_PER_USER) {
                    throw new ApiError(
                        'quota_exceeded',
                        'Your library is full. Delete an analysis first.',
                    );
                }
                const times = { createdAt: new Date(body.createdAt), updatedAt: clock.now() };
                const [row] = await tx
                    .insert(analyses)
                    .values({ ...body, ...times, id, userId })
                    .returning();
                return toSummary(row);
            }),

        changeAnalysis: ({ userId, params, body }) =>
            db.transaction(async (tx) => {
                const { id } = await holdOwnAnalysis(tx, userId, params.id);
                return toSummary(await publishChange(tx, id, clock.now(), body));
            }),

        getAnalysis: async ({ userId, params: { id } }) => {
            const [found] = await db
                .select({ analysis: analyses, report: reports.report, share: shares })
                .from(analyses)
                .leftJoin(reports, eq(reports.analysisId, analyses.id))
                .leftJoin(shares, isLiveShareOf(analyses.id))
                .where(isOwn(userId, id));
            if (!found) return refuseMissing(db, userId, id);
            const { analysis, report, share } = found;
            return { ...toSummary(analysis), report, share: share && toShare(services, share) };
        },

        // Held, so that a new revision cannot take the files away half-way through.
        getKeyFrames: ({ userId, params }) =>
            db.transaction(async (tx) => {
                const analysis = await holdOwnAnalysis(tx, userId, params.id);
                // A frame that the volume has lost must not keep the others from a device.
                const rows = (await readKeyFrames(tx, analysis)).filter(({ fileHandle }) =>
                    existsSync(files.pathOf(fileHandle)),
                );
                const frames = rows.map(async ({ tSec, box, fileHandle }) => ({
                    tSec,
                    box: box ?? undefined,
                    jpegBase64: await readFile(files.pathOf(fileHandle), 'base64'),
                }));
                return { revision: analysis.revision, keyFrames: await Promise.all(frames) };
            }),

        deleteAnalysis: ({ userId, params: { id } }) =>
            db.transaction(async (tx) => {
                await holdUser(tx, userId);
                if (await wasDeleted(tx, userId, id)) return;
                const [analysis] = await tx.delete(analyses).where(isOwn(userId, id)).returning();
                if (!analysis) throw notFound();
                await tx.insert(deletedAnalyses).values({ userId, id });
                await files.remove(analysisFolder(analysis));
            }),
    };
};
