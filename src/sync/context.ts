import type { AxiosInstance } from 'axios';

import type { Api } from '@/api/client';
import type { Analyses } from '@/crud/analyses';
import type { Notes } from '@/crud/notes';
import type { Reports } from '@/crud/reports';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { DeviceServices, KeyValueStore } from '@/services/types';

/** What an entry point hands to everything that runs without a screen. */
export interface SyncServices extends Pick<
    DeviceServices,
    'analyser' | 'videos' | 'files' | 'openStore' | 'token'
> {
    http: AxiosInstance;
    billing: Billing;
    clock: Clock;
    newId(): string;
    /** `onLost` is called when another copy of the app takes the storage over. */
    claimStorage(onLost: () => void): void;
    /** Where work that nobody awaits reports a fault of the app's own. */
    onError(error: unknown): void;
}

/** One signed-in account's records and client. */
export interface SyncContext extends SyncServices {
    api: Api;
    store: KeyValueStore;
    analyses: Analyses;
    notes: Notes;
    reports: Reports;
    /** Aborted when the account signs out. */
    signal: AbortSignal;
}
