import { and, eq, gte, sql } from 'drizzle-orm';

import { requireEntitlement } from '../account/entitlement';
import type { Queries } from '../db/database';
import { analyses, keyFrames, measurementBatches, type AnalysisRow } from '../db/schema';
import { framesFolder } from '../files';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { enqueue } from '../jobs/queue';
import type { Services } from '../services';
import { decodeKeyFrame } from './key-frames';
import { dropOldRevisions, holdOwnAnalysis, ofRevision, publishChange, toSummary } from './records';

/** Anything sent for another revision is a resend or a straggler, and succeeds with no effect. */
const isOpen = (analysis: AnalysisRow, revision: number): boolean =>
    revision >= analysis.uploadRevision &&
    (revision > analysis.acceptedRevision || analysis.status === 'failed');

/** The three steps that bring a revision to the server. Each is safe to repeat. */
export const uploadRoutes = ({
    db,
    clock,
    files,
}: Services): Handlers<'sendMeasurements' | 'sendKeyFrame' | 'generate'> => {
    const stage = (
        { userId, id, revision }: { userId: string; id: string; revision: number },
        store: (tx: Queries, analysis: AnalysisRow) => Promise<unknown>,
    ) =>
        db.transaction(async (tx) => {
            const analysis = await holdOwnAnalysis(tx, userId, id);
            if (!isOpen(analysis, revision)) return;
            if (revision > analysis.uploadRevision) {
                await tx
                    .update(analyses)
                    .set({ uploadRevision: revision, updatedAt: clock.now() })
                    .where(eq(analyses.id, id));
                await dropOldRevisions(tx, files, { ...analysis, uploadRevision: revision });
            }
            await store(tx, analysis);
        });

    return {
        sendMeasurements: ({ userId, params: { id }, body }) => {
            const { analysisId, revision, batch } = measurementBatches;
            return stage({ userId, id, revision: body.revision }, (tx) =>
                tx
                    .insert(measurementBatches)
                    .values({ analysisId: id, ...body })
                    .onConflictDoUpdate({
                        target: [analysisId, revision, batch],
                        set: { measurements: sql`excluded.measurements` },
                    }),
            );
        },

        sendKeyFrame: async ({ userId, params: { id }, body }) => {
            const { revision, index, tSec, box = null } = body;
            const jpeg = await decodeKeyFrame(body.jpegBase64);
            await stage({ userId, id, revision }, async (tx, analysis) => {
                const fileHandle = `${framesFolder(analysis, revision)}/${index}.jpg`;
                await files.write(fileHandle, jpeg);
                await tx
                    .insert(keyFrames)
                    .values({ analysisId: id, revision, index, tSec, box, fileHandle })
                    .onConflictDoUpdate({
                        target: [keyFrames.analysisId, keyFrames.revision, keyFrames.index],
                        set: { tSec, box },
                    });
            });
        },

        generate: ({ userId, params: { id }, body }) =>
            db.transaction(async (tx) => {
                const { revision, bout, batchCount, keyFrameCount } = body;
                const analysis = await holdOwnAnalysis(tx, userId, id);
                if (!isOpen(analysis, revision)) return toSummary(analysis);
                // Correcting a report that the user already has needs no plan.
                if (analysis.acceptedRevision === 0)
                    await requireEntitlement(tx, userId, clock.now());

                const parts = [
                    [measurementBatches, measurementBatches.batch, batchCount],
                    [keyFrames, keyFrames.index, keyFrameCount],
                ] as const;
                for (const [table, place, count] of parts) {
                    const sent = ofRevision(table, id, revision);
                    await tx.delete(table).where(and(sent, gte(place, count)));
                    if ((await tx.$count(table, sent)) < count) {
                        throw new ApiError(
                            'upload_incomplete',
                            'Part of the analysis did not arrive. Send it again.',
                        );
                    }
                }

                const accepted = await publishChange(tx, id, clock.now(), {
                    uploadRevision: revision,
                    acceptedRevision: revision,
                    bout,
                    status: 'generating',
                    failureReason: null,
                    attempts: 0,
                });
                await enqueue(tx, 'generate', accepted.id);
                return toSummary(accepted);
            }),
    };
};
