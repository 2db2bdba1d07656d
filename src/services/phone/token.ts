import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const KEY = 'session-token';

/** The background task runs while the phone is locked, and must still be able to read it. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const token: TokenStore = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
