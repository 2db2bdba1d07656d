import { allowGone, isRefused } from '@/api/error';
import type { Analysis } from '@/crud/records';
import { failures } from '@/locale/en/failures';
import { refuse } from '~/analyser/protocol/refusal';
import { type Share, VIDEO_PIECE_MAX_BYTES } from '~/contract/share';

import type { SyncContext } from './context';
import { createRunner } from './runner';

const PROCESSING_POLL_MS = 1500;

/** Links, and the upload of their videos, which has a runner of its own so that notes never wait. */
export const createShares = (context: SyncContext) => {
    const { api, analyses, videos, newId } = context;

    const videoOnDevice = async ({ localVideo }: Analysis) =>
        localVideo && (await videos.playableUri(localVideo.name)) ? localVideo : null;

    const inProgress = () =>
        analyses.all().flatMap((analysis) => {
            const { share, shareFailure, deleted } = analysis;
            const busy = share?.video === 'uploading' || share?.video === 'processing';
            return busy && !shareFailure && !deleted ? [{ analysis, share }] : [];
        });

    /** Sends the next piece, or asks how the link stands. Returns whether more can be sent now. */
    const step = async (analysis: Analysis, share: Share): Promise<boolean> => {
        const file = (change: Partial<Analysis>) => {
            const revoked = analyses.get(analysis.id)?.share?.id !== share.id;
            if (!revoked) analyses.update(analysis.id, change);
            return change.share?.video === 'uploading';
        };
        const ask = () => api.call('getShare', { params: { id: share.id } }).catch(allowGone);
        if (share.video === 'processing') return file({ share: await ask() });

        // Another device is sending it.
        if (!analysis.localVideo) return false;
        const video = await videoOnDevice(analysis);
        if (!video || video.facts.sizeBytes !== share.videoBytes) {
            return file({ shareFailure: refuse.missing().message });
        }
        try {
            const startByte = share.receivedBytes;
            const range = {
                startByte,
                endByte: Math.min(share.videoBytes, startByte + VIDEO_PIECE_MAX_BYTES),
            };
            return file({ share: await api.sendVideoPiece(share.id, videos, video.name, range) });
        } catch (error) {
            if (!isRefused(error)) throw error;
            const outOfDate = error.gone || error.code === 'wrong_offset';
            return file(outOfDate ? { share: await ask() } : { shareFailure: error.message });
        }
    };

    const runner = createRunner(context, async (gotThrough) => {
        for (const { analysis, share } of inProgress()) {
            if (await step(analysis, share)) void runner.wake();
            gotThrough();
        }
        if (inProgress().some(({ share }) => share.video === 'processing')) {
            return PROCESSING_POLL_MS;
        }
    });

    return {
        ...runner,

        /** Call it only after the user's consent: the video starts to upload. Returns the link. */
        create: async (id: string): Promise<string> => {
            const analysis = analyses.get(id);
            if (analysis?.status !== 'ready') throw new Error(failures.notOnServer);
            const videoBytes = (await videoOnDevice(analysis))?.facts.sizeBytes ?? null;
            const share = await api.call('createShare', {
                body: { id: newId(), analysisId: id, consent: true, videoBytes },
            });
            analyses.update(id, { share, shareFailure: null });
            void runner.wake();
            return share.url;
        },

        /** Never queued: the user has to know whether the link is really dead. */
        revoke: async (id: string): Promise<void> => {
            const share = analyses.get(id)?.share;
            if (!share) return;
            await api.call('revokeShare', { params: { id: share.id } }).catch(allowGone);
            analyses.update(id, { share: null, shareFailure: null });
        },
    };
};
