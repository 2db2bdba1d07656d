import { and, eq, notInArray, sql } from 'drizzle-orm';

import type { AnalysisSummary } from '~/contract/analysis';

import type { Queries } from '../db/database';
import {
    analyses,
    deletedAnalyses,
    keyFrames,
    measurementBatches,
    type AnalysisRow,
} from '../db/schema';
import { framesFolder, type Files } from '../files';
import { ApiError, notFound } from '../http/api-error';

export const toSummary = (row: AnalysisRow): AnalysisSummary => ({
    id: row.id,
    opponentName: row.opponentName,
    discipline: row.discipline,
    fightDate: row.fightDate,
    video: row.video,
    status: row.status,
    failureReason: row.failureReason,
    revision: row.revision,
    hiddenFindingIds: row.hiddenFindingIds,
    version: row.version,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
});

export const isOwn = (userId: string, id: string) =>
    and(eq(analyses.id, id), eq(analyses.userId, userId));

export const wasDeleted = async (db: Queries, userId: string, id: string): Promise<boolean> => {
    const tombstone = and(eq(deletedAnalyses.userId, userId), eq(deletedAnalyses.id, id));
    return (await db.$count(deletedAnalyses, tombstone)) > 0;
};

/** For an id that is not among the user's analyses. */
export const refuseMissing = async (db: Queries, userId: string, id: string): Promise<never> => {
    if (await wasDeleted(db, userId, id))
        throw new ApiError('deleted', 'This analysis was deleted.');
    throw notFound();
};

export const readOwnAnalysis = async (
    db: Queries,
    userId: string,
    id: string,
): Promise<AnalysisRow> => {
    const [row] = await db.select().from(analyses).where(isOwn(userId, id));
    return row ?? refuseMissing(db, userId, id);
};

/**
 * Locks the row until the transaction ends. Whatever changes an analysis, its notes, its link or
 * its files holds it, so that no write can land after a delete or a revoke.
 */
export const holdAnalysis = async (tx: Queries, id: string): Promise<AnalysisRow | undefined> =>
    (await tx.select().from(analyses).where(eq(analyses.id, id)).for('update')).at(0);

export const holdOwnAnalysis = async (
    tx: Queries,
    userId: string,
    id: string,
): Promise<AnalysisRow> => {
    const row = await holdAnalysis(tx, id);
    return row?.userId === userId ? row : refuseMissing(tx, userId, id);
};

/** Saves a change that the user's other devices should fetch. */
export const publishChange = async (
    tx: Queries,
    id: string,
    updatedAt: Date,
    change: Partial<AnalysisRow> = {},
): Promise<AnalysisRow> => {
    const [row] = await tx
        .update(analyses)
        .set({ ...change, updatedAt, version: sql`${analyses.version} + 1` })
        .where(eq(analyses.id, id))
        .returning();
    return row;
};

export const ofRevision = (
    table: typeof keyFrames | typeof measurementBatches,
    id: string,
    revision: number,
) => and(eq(table.analysisId, id), eq(table.revision, revision));

/** Removes the Measurements and frames of each revision that is neither shown nor on its way. */
export const dropOldRevisions = async (tx: Queries, files: Files, analysis: AnalysisRow) => {
    const kept = [analysis.revision, analysis.acceptedRevision, analysis.uploadRevision];
    const isOld = (table: typeof keyFrames | typeof measurementBatches) =>
        and(eq(table.analysisId, analysis.id), notInArray(table.revision, kept));
    await tx.delete(measurementBatches).where(isOld(measurementBatches));
    const frames = await tx.delete(keyFrames).where(isOld(keyFrames)).returning();
    for (const revision of new Set(frames.map((frame) => frame.revision))) {
        await files.remove(framesFolder(analysis, revision));
    }
};
