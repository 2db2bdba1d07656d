import type { Analysis } from '@/crud/records';
import type { Setup } from '~/contract/setup';

import { useWorkspace } from './use-workspace';

/** Queues a new revision with a changed setup. It needs `useVideo(analysis).revisable`. */
export const useRevise = ({ id }: Analysis) => {
    const { analyses } = useWorkspace();
    return (change: Partial<Setup>): void => {
        const setup = analyses.get(id)?.setup;
        if (setup) analyses.analyse(id, { ...setup, ...change });
    };
};
