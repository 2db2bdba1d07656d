import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Analysis } from '@/crud/records';
import { useAnalysis } from '@/hooks/use-analyses';

import NotFoundScreen from './not-found';

/** Looks up the analysis that the address names. */
export const WithAnalysis = ({ children }: { children(analysis: Analysis): ReactNode }) => {
    const analysis = useAnalysis(useLocalSearchParams<{ id: string }>().id);
    return analysis ? children(analysis) : <NotFoundScreen subject="analysis" />;
};
