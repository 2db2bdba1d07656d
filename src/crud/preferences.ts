import { z } from 'zod';

import type { DeviceServices } from '@/services/types';

import { pack, unpack } from './stored';

export const themeChoiceSchema = z.enum(['dark', 'light', 'system']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

const THEME_KEY = 'theme';

/** Choices that belong to the device, whoever is signed in. */
export const openPreferences = ({ openStore }: Pick<DeviceServices, 'openStore'>) => {
    const store = openStore('device');
    return {
        theme: (): ThemeChoice => unpack(themeChoiceSchema, store.get(THEME_KEY)) ?? 'dark',
        keepTheme: (choice: ThemeChoice) => store.set(THEME_KEY, pack(choice)),
    };
};
