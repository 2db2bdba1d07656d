import { useMutation } from '@tanstack/react-query';

import type { Analysis } from '@/crud/records';
import type { VideoPick } from '@/services/types';

import { useServices } from './use-services';
import { useWorkspace } from './use-workspace';

/** Gives an analysis its video back. Another file is taken only if `confirmDifferent` agrees. */
export const usePickVideoAgain = (analysis: Analysis, confirmDifferent: () => Promise<boolean>) => {
    const { videos } = useServices();
    const { looseVideos, replaceVideo } = useWorkspace();
    return useMutation({
        mutationFn: async (): Promise<VideoPick['kind']> => {
            const pick = await videos.pick();
            if (pick.kind !== 'picked') return pick.kind;
            const { name, facts } = pick.video;
            looseVideos.mark(name);
            if (facts.fingerprint === analysis.video.fingerprint || (await confirmDifferent())) {
                await replaceVideo(analysis.id, { name, facts });
                return 'picked';
            }
            await looseVideos.sweep();
            return 'cancelled';
        },
    });
};
