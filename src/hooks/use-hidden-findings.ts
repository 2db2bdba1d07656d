import type { Analysis } from '@/crud/records';

import { useWorkspace } from './use-workspace';

export const useHiddenFindings = ({ id }: Analysis) => {
    const { analyses } = useWorkspace();
    return {
        hide: (findingId: string) => analyses.setHidden(id, findingId, true),
        restore: (findingId: string) => analyses.setHidden(id, findingId, false),
    };
};
