import type { Href } from 'expo-router';

import type { Analysis } from '@/crud/records';

interface Moment {
    tSec?: number;
    findingId?: string;
    /** Plays as a time chip does: from a little earlier, and slowly. */
    slow?: boolean;
}

const ofAnalysis = (screen: string) => (id: string) => `/analysis/${id}/${screen}`;

export const paths = {
    library: '/',
    newAnalysis: '/new',
    editDraft: (id: string) => `/new?draft=${id}`,
    paywall: '/paywall',
    /** Goes on to Fighter pick once there is access. */
    paywallFor: (draftId: string) => `/paywall?draft=${draftId}`,
    phoneCheck: '/phone-check',
    licences: '/licences',
    fighterPick: ofAnalysis('pick'),
    pickAgain: ofAnalysis('pick-again'),
    progress: ofAnalysis('progress'),
    report: ofAnalysis('report'),
    player: (id: string, { tSec, findingId, slow }: Moment = {}): Href => ({
        pathname: '/analysis/[id]/player',
        params: { id, t: tSec, finding: findingId, slow: slow ? 1 : undefined },
    }),
} as const;

/** An analysis that is on its way to the server already has a preview to read. */
const SCREEN_BY_STATUS: Record<Analysis['status'], (id: string) => string> = {
    draft: paths.fighterPick,
    analysing: paths.progress,
    failed: paths.progress,
    cancelled: paths.progress,
    uploading: paths.report,
    generating: paths.report,
    ready: paths.report,
};

export const screenFor = ({ id, status }: Analysis): string => SCREEN_BY_STATUS[status](id);
