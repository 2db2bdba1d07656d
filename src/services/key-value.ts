import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './types';

export const openStore = (id: string): KeyValueStore => {
    // By default, MMKV discards a whole store whose checksum fails.
    const store = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    return {
        get: (key) => store.getString(key) ?? null,
        set: (key, value) => store.set(key, value),
        remove: (key) => void store.remove(key),
        keys: () => store.getAllKeys(),
    };
};
