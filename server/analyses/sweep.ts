import { and, gt, lte } from 'drizzle-orm';

import { analyses } from '../db/schema';
import type { Services } from '../services';
import { after, DAY_MS } from '../time';
import { dropOldRevisions } from './records';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

/** Deletes the batches and frames of uploads that never reached `generate`. The analysis stays. */
export const sweepUploads = ({ db, clock, files }: Services): Promise<void> =>
    db.transaction(async (tx) => {
        const abandoned = await tx
            .update(analyses)
            .set({ uploadRevision: analyses.acceptedRevision })
            .where(
                and(
                    gt(analyses.uploadRevision, analyses.acceptedRevision),
                    lte(analyses.updatedAt, after(clock.now(), -ABANDONED_AFTER_MS)),
                ),
            )
            .returning();
        for (const analysis of abandoned) await dropOldRevisions(tx, files, analysis);
    });
