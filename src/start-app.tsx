// Styles are made as their files load, so the themes have to come first.
import '~/unistyles';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot, SplashScreen } from 'expo-router';

import { createHttp } from '@/api/client';
import type { Services, Slots } from '@/hooks/use-services';
import { claimStorage } from '@/services/claim-storage';
import type { DeviceServices } from '@/services/types';

import { createAppRoot } from './app-root';

interface Parts extends Pick<Services, 'billing' | 'clock'> {
    device: DeviceServices;
    apiUrl: string;
    slots?: Slots;
}

/** What an entry point calls, with the parts that differ between the release and development. */
export const startApp = ({ device, apiUrl, billing, clock, slots = {} }: Parts): void => {
    void SplashScreen.preventAutoHideAsync();
    const AppRoot = createAppRoot({
        ...device,
        http: createHttp(apiUrl),
        billing,
        clock,
        slots,
        claimStorage,
        newId: randomUUID,
        onError: console.error,
    });
    // Named here because Expo's own router root cannot lie outside the project that is being run.
    const routes = require.context('./routes');
    registerRootComponent(() => (
        <AppRoot>
            <ExpoRoot context={routes} />
        </AppRoot>
    ));
};
