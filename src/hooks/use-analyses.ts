import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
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

const FRESH_MS = 30_000;

/** Asks the server what has changed, when the Library comes into view and when it is pulled down. */
export const useLibraryRefresh = () => {
    const { outbox } = useWorkspace();
    const { isPending: neverAnswered } = useQuery({
        queryKey: ['library-refresh'],
        queryFn: () => outbox.refresh().then(() => null),
        enabled: useIsFocused(),
        staleTime: FRESH_MS,
    });
    const pull = useMutation({ mutationFn: outbox.refresh });
    return { neverAnswered, pulling: pull.isPending, pull: () => pull.mutate() };
};
