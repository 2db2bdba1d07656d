import { useQuery } from '@tanstack/react-query';

import type { Analysis } from '@/crud/records';
import type { KeptReport } from '@/crud/reports';

import { useWorkspace } from './use-workspace';

/** The newest report on this device: the server's, or the preview until that arrives. */
export const useReport = ({ id, kept }: Analysis) => {
    const { loadReport } = useWorkspace();
    return useQuery<KeptReport>({
        queryKey: ['report', id, kept],
        queryFn: () => loadReport(id),
        placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === id ? last : undefined),
    });
};
