import type { AnalysisSummary } from '~/contract/analysis';
import type { Setup } from '~/contract/setup';

import type { CrudOptions } from './options';
import { type Analysis, analysisRecordSchema, NEVER_PULLED } from './records';
import { openTable } from './table';

export type Draft = Pick<Analysis, 'opponentName' | 'discipline' | 'fightDate'> & {
    localVideo: NonNullable<Analysis['localVideo']>;
};

const UNTOUCHED = {
    failureReason: null,
    setup: null,
    kept: null,
    keptSetup: null,
    detailsUnsent: false,
    share: null,
    shareFailure: null,
    deleted: false,
};

/** The pose track belongs to one file, so only that file can be analysed further. */
export const hasOriginalVideo = ({ video, localVideo }: Analysis): boolean =>
    localVideo?.facts.fingerprint === video.fingerprint;

export const openAnalyses = ({ store, clock, newId, onEdit }: CrudOptions) => {
    const table = openTable(store, 'analysis', analysisRecordSchema);

    const edit = (id: string, change: (analysis: Analysis) => Partial<Analysis>) => {
        const analysis = table.get(id);
        if (!analysis) return;
        table.update(id, change(analysis));
        onEdit();
    };

    /** The queue runs in the order of `updatedAt`. */
    const queued = (status: 'analysing' | 'uploading') => ({
        status,
        failureReason: null,
        updatedAt: clock.now().toISOString(),
    });

    return {
        ...table,

        /** With an id, it replaces that draft. */
        saveDraft: (draft: Draft, id = newId()): string => {
            const now = clock.now().toISOString();
            table.put({
                ...UNTOUCHED,
                ...draft,
                id,
                video: draft.localVideo.facts,
                status: 'draft',
                revision: 0,
                pulledVersion: null,
                hiddenFindingIds: [],
                createdAt: now,
                updatedAt: now,
            });
            return id;
        },

        /** The first run and each correction alike: the next revision joins the queue. */
        analyse: (id: string, setup: Setup) =>
            edit(id, ({ revision }) => ({ ...queued('analysing'), setup, revision: revision + 1 })),

        cancel: (id: string) =>
            edit(id, ({ status }) => ({ status: status === 'analysing' ? 'cancelled' : status })),

        /** Picks up where it stopped: a revision that was analysed is only sent again. */
        retry: (id: string) =>
            edit(id, ({ kept, revision }) =>
                queued(kept?.revision === revision ? 'uploading' : 'analysing'),
            ),

        /** Gives up a correction that was never analysed. */
        keepLastReport: (id: string) =>
            edit(id, ({ kept, keptSetup }) =>
                kept
                    ? {
                          status: kept.preview ? 'uploading' : 'ready',
                          failureReason: null,
                          revision: kept.revision,
                          setup: keptSetup,
                      }
                    : {},
            ),

        setDetails: (id: string, details: Pick<Analysis, 'opponentName' | 'fightDate'>) =>
            edit(id, () => ({ ...details, detailsUnsent: true })),

        remove: (id: string) => edit(id, () => ({ deleted: true })),

        setHidden: (id: string, findingId: string, hidden: boolean) =>
            edit(id, ({ hiddenFindingIds }) => {
                const others = hiddenFindingIds.filter((other) => other !== findingId);
                return {
                    hiddenFindingIds: hidden ? [...others, findingId] : others,
                    detailsUnsent: true,
                };
            }),

        setLocalVideo: (id: string, localVideo: Analysis['localVideo']) =>
            edit(id, () => ({ localVideo, shareFailure: null })),

        /** A runner's next step, unless the user has corrected or cancelled since it began. */
        advance: (from: Analysis, change: Partial<Analysis>) => {
            const now = table.get(from.id);
            if (now?.revision === from.revision && now.status === from.status) {
                table.update(from.id, change);
            }
        },

        /** Lists what other devices made. Their reports and notes follow. */
        adopt: (summaries: AnalysisSummary[]) =>
            table.put(
                ...summaries.map((summary) =>
                    analysisRecordSchema.parse({
                        ...summary,
                        ...UNTOUCHED,
                        status: 'ready',
                        localVideo: null,
                        pulledVersion: NEVER_PULLED,
                    }),
                ),
            ),
    };
};

export type Analyses = ReturnType<typeof openAnalyses>;
