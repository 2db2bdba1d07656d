import type { TokenStore } from '../types';

const KEY = 'tapework-session-token';

export const token: TokenStore = {
    read: async () => localStorage.getItem(KEY),
    write: async (value) => localStorage.setItem(KEY, value),
    clear: async () => localStorage.removeItem(KEY),
};
