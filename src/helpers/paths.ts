import type { Href } from 'expo-router';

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
    paywall: '/paywall',
    phoneCheck: '/phone-check',
    licences: '/licences',
    fighterPick: ofAnalysis('pick'),
    progress: ofAnalysis('progress'),
    report: ofAnalysis('report'),
    player: (id: string, { tSec, findingId, slow }: Moment = {}): Href => ({
        pathname: '/analysis/[id]/player',
        params: { id, t: tSec, finding: findingId, slow: slow ? 1 : undefined },
    }),
} as const;
