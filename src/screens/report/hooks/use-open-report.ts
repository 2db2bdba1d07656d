import { useRouter } from 'expo-router';
import { createContext, use } from 'react';

import type { Analysis } from '@/crud/records';
import type { KeptReport } from '@/crud/reports';
import { paths } from '@/helpers/paths';
import type { Corrections } from '@/hooks/use-corrections';
import { useServices } from '@/hooks/use-services';
import type { Finding } from '~/contract/report';

type OpenReport = KeptReport & { analysis: Analysis; corrections: Corrections | null };

export const OpenReportContext = createContext<OpenReport | null>(null);

/** The report on screen, for its many small parts. */
export const useOpenReport = (): OpenReport => {
    const open = use(OpenReportContext);
    if (!open) throw new Error('useOpenReport needs the Report screen above it');
    return open;
};

export const useOpenPlayer = () => {
    const { id } = useOpenReport().analysis;
    const { haptics } = useServices();
    const router = useRouter();
    return {
        openAt: (tSec?: number) => router.push(paths.player(id, { tSec })),
        playChip: (finding: Finding, tSec = finding.timestamps[0]) => {
            haptics.tap();
            router.push(paths.player(id, { tSec, findingId: finding.id, slow: true }));
        },
    };
};
