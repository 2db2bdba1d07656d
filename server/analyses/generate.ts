import { and, eq, sql } from 'drizzle-orm';

import { reportSchema, type Report } from '~/contract/report';
import { buildReport } from '~/engine/findings';

import { analyses, measurementBatches, reports, type AnalysisRow } from '../db/schema';
import { MAX_ATTEMPTS, type Job } from '../jobs/queue';
import type { Services } from '../services';
import { dropOldRevisions, holdAnalysis, ofRevision, publishChange } from './records';

const FAILURE = 'The report could not be made from this analysis.';

const isGenerating = eq(analyses.status, 'generating');

const makeReport = async ({ db, log }: Services, analysis: AnalysisRow): Promise<Report | null> => {
    const { id, acceptedRevision, bout, attempts } = analysis;
    if (!bout || attempts > MAX_ATTEMPTS) return null;
    const batches = await db
        .select()
        .from(measurementBatches)
        .where(ofRevision(measurementBatches, id, acceptedRevision))
        .orderBy(measurementBatches.batch);
    try {
        const measurements = batches.flatMap((batch) => batch.measurements);
        // Checked here, because no device could read a report that breaks the contract.
        return reportSchema.parse(buildReport(measurements, bout));
    } catch (err) {
        // Findings are pure, so another attempt would end the same way.
        log.error({ err, analysisId: id }, 'findings failed');
        return null;
    }
};

/** Turns the accepted revision into the one that is shown: report, Measurements and frames at once. */
export const generateJob: Job = {
    name: 'generate',
    unfinished: (db) => db.select({ id: analyses.id }).from(analyses).where(isGenerating),

    run: async (services, id) => {
        const { db, clock, files } = services;
        const [started] = await db
            .update(analyses)
            .set({ attempts: sql`${analyses.attempts} + 1` })
            .where(and(eq(analyses.id, id), isGenerating))
            .returning();
        if (!started) return;
        const report = await makeReport(services, started);

        await db.transaction(async (tx) => {
            const revision = started.acceptedRevision;
            if ((await holdAnalysis(tx, id))?.acceptedRevision !== revision) return;
            if (!report) {
                await publishChange(tx, id, clock.now(), {
                    status: 'failed',
                    failureReason: FAILURE,
                });
                return;
            }
            await tx
                .insert(reports)
                .values({ analysisId: id, report })
                .onConflictDoUpdate({ target: reports.analysisId, set: { report } });
            const shown = { status: 'ready', revision, discipline: report.discipline } as const;
            await dropOldRevisions(tx, files, await publishChange(tx, id, clock.now(), shown));
        });
    },
};
