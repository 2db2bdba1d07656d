import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Analysis } from '@/crud/records';
import type { Share } from '~/contract/share';

import { useServices } from './use-services';
import { useWorkspace } from './use-workspace';

const SETTLED = { none: 'no_video', ready: 'done', failed: 'failed', expired: 'expired' } as const;

export const useShare = ({ id, share, shareFailure }: Analysis) => {
    const { clock } = useServices();
    const { shares } = useWorkspace();
    const waiting = useStore(shares.waiting);
    const create = useMutation({ mutationFn: () => shares.create(id) });
    const revoke = useMutation({ mutationFn: () => shares.revoke(id) });

    const uploadOf = ({ video, videoExpiresAt }: Share) => {
        if (video !== 'none' && new Date(videoExpiresAt) <= clock.now()) return SETTLED.expired;
        if (video !== 'uploading' && video !== 'processing') return SETTLED[video];
        if (shareFailure) return SETTLED.failed;
        return waiting ? ('waiting' as const) : ('uploading' as const);
    };

    return {
        share: share && {
            url: share.url,
            videoExpiresAt: share.videoExpiresAt,
            upload: uploadOf(share),
            failureReason: shareFailure,
        },
        /** 0 to 1. */
        uploaded: share?.videoBytes ? share.receivedBytes / share.videoBytes : 0,
        /** On a live link whose video failed or is missing, it sends the video again. */
        create,
        revoke,
    };
};
