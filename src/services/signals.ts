import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { Signals } from './types';

export const onAppState = (wanted: AppStateStatus, listener: () => void): (() => void) => {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === wanted) listener();
    });
    return () => subscription.remove();
};

export const signals: Signals = {
    onForeground: (listener) => onAppState('active', listener),
    onOnline: (listener) => {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) listener();
        });
        return () => subscription.remove();
    },
};
