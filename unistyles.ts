import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';

import { PALETTES, RADIUS, SIZE, space, type Palette } from '~/report/tokens';

const themeOf = (colors: Palette) => ({ colors, space, radius: RADIUS, size: SIZE });

const themes = { dark: themeOf(PALETTES.dark), light: themeOf(PALETTES.light) };
const breakpoints = { phone: 0, laptop: SIZE.laptop };

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: typeof themes.dark;
        light: typeof themes.light;
    }
    export interface UnistylesBreakpoints {
        phone: number;
        laptop: number;
    }
}

StyleSheet.configure({ themes, breakpoints, settings: { initialTheme: 'dark' } });

export const applyTheme = (choice: keyof typeof themes | 'system'): void => {
    const ofSystem = UnistylesRuntime.colorScheme === 'dark' ? 'dark' : 'light';
    // On the web, Unistyles lets go of a chosen theme only when it is the system's own.
    UnistylesRuntime.setAdaptiveThemes(false);
    UnistylesRuntime.setTheme(choice === 'system' ? ofSystem : choice);
    UnistylesRuntime.setAdaptiveThemes(choice === 'system');
};
