import { type ComponentType, createContext, use } from 'react';

import type { DeviceServices } from '@/services/types';
import type { SyncServices } from '@/sync/context';
import type { Session } from '@/sync/session';

/** Places on a screen that an entry point may fill. */
export interface Slots {
    UnderEmail?: ComponentType<{ onEmail(email: string): void }>;
    UnderCode?: ComponentType<{ email: string; onCode(code: string): void }>;
    UnderAccount?: ComponentType;
}

/** All that an entry point hands to the app. */
export interface Services extends DeviceServices, SyncServices {
    slots: Slots;
}

export const ServicesContext = createContext<(Services & { session: Session }) | null>(null);

export const useServices = () => {
    const services = use(ServicesContext);
    if (!services) throw new Error('useServices needs the app root above it');
    return services;
};
