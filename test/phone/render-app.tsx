import '~/unistyles';

import { randomUUID } from 'node:crypto';

import { create } from 'axios';
import { act, renderRouter } from 'expo-router/testing-library';

import { createAppRoot } from '@/app-root';
import { keepAccount } from '@/crud/account';
import { pack } from '@/crud/stored';
import type { Services } from '@/hooks/use-services';
import { noStore } from '@/services/billing';
import type { Videos } from '@/services/types';
import type { Entitlement } from '~/contract/account';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { scout } from '~/test/bouts/scout';

import { memoryDevice } from '../device/memory-device';
import { scriptedAnalyser } from '../device/scripted-analyser';

const ON_TRIAL: Entitlement = {
    state: 'trial',
    endsAt: '2099-06-15T12:00:00.000Z',
    planId: null,
    renews: false,
    trialAvailable: false,
};

interface Options extends Partial<Omit<Services, 'videos'>> {
    path?: string;
    /** `null` is signed out. */
    entitlement?: Entitlement | null;
    videos?: Partial<Videos>;
    workOnChunk?(signal: AbortSignal): unknown;
}

/** What the app's analyser finds in any video. */
export const SCOUTED = scout(SAMPLE_CLIP.script, { framesPerSec: 15 });

const nothing = () => {};
const nothingLater = async () => {};

/** The whole app through its real routes, on a device in memory that has no connection. */
export const renderApp = async (options: Options = {}): Promise<void> => {
    const { path = '/', entitlement = ON_TRIAL, videos, workOnChunk, ...given } = options;
    const device = memoryDevice(new Map());
    if (entitlement) {
        const accountId = randomUUID();
        keepAccount(device.openStore(`account-${accountId}`), {
            id: accountId,
            email: 'coach@tapework.test',
            createdAt: new Date().toISOString(),
            entitlement,
            storage: { usedBytes: 0, quotaBytes: 1024 ** 3 },
        });
        await device.token.write(pack({ accountId, token: 'token' }));
    }

    const wrapper = createAppRoot({
        ...device,
        videos: { ...device.videos, ...videos },
        analyser: scriptedAnalyser(SCOUTED.measurements, workOnChunk),
        AnalyserView: () => null,
        previews: { near: async () => null },
        haptics: { tap: nothing, tick: nothing, success: nothing },
        sharing: { shareLink: async () => 'shared', copy: nothingLater, sharePdf: nothingLater },
        loadPdfFonts: async () => [],
        signals: { onForeground: () => nothing, onOnline: () => nothing },
        runInBackground: nothingLater,
        checkPhone: nothingLater,
        http: create({ adapter: () => Promise.reject(new Error('No connection')) }),
        billing: noStore,
        clock: { now: () => new Date(), after: () => nothing },
        newId: randomUUID,
        onError: (error) => {
            throw error;
        },
        slots: {},
        ...given,
    });
    renderRouter('src/routes', { initialUrl: path, wrapper });
    await act(nothingLater);
};
