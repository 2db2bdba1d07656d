import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Signals } from './types';

export const signals: Signals = {
    onForeground: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') listener();
        });
        return () => subscription.remove();
    },
    onOnline: (listener) => {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) listener();
        });
        return () => subscription.remove();
    },
};
