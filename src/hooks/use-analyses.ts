import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Analysis } from '@/crud/records';

import { useWorkspace } from './use-workspace';

/** Newest first. */
export const useAnalyses = (): Analysis[] =>
    [...useStore(useWorkspace().analyses.rows).values()]
        .filter(({ deleted }) => !deleted)
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

export const useAnalysis = (id: string | undefined): Analysis | undefined => {
    const analysis = useStore(useWorkspace().analyses.rows, (rows) => rows.get(id ?? ''));
    return analysis?.deleted ? undefined : analysis;
};

/** Pending until the server has said what it has, or has failed to. Refetching asks it again. */
export const useLibraryRefresh = () => {
    const { outbox } = useWorkspace();
    return useQuery({
        queryKey: ['library-refresh'],
        queryFn: () => outbox.refresh().then(() => null),
        gcTime: 0,
    });
};
