import { useQuery } from '@tanstack/react-query';

import { hasOriginalVideo } from '@/crud/analyses';
import type { Analysis } from '@/crud/records';

import { useServices } from './use-services';

export const useVideo = (analysis: Analysis) => {
    const { videos } = useServices();
    const name = analysis.localVideo?.name;
    const { data: uri = null, isPending } = useQuery({
        queryKey: ['video', name],
        queryFn: () => (name ? videos.playableUri(name) : null),
        // The system may remove the file at any time.
        gcTime: 0,
    });
    return {
        loading: isPending,
        /** `null` when the video is not on this device. */
        uri,
        /** Of the file that plays. */
        facts: analysis.localVideo?.facts ?? analysis.video,
        /** Corrections need the setup and the very file that was analysed. */
        revisable: uri !== null && analysis.setup !== null && hasOriginalVideo(analysis),
    };
};
