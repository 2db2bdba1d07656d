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
    UnistylesRuntime.setAdaptiveThemes(choice === 'system');
    if (choice !== 'system') UnistylesRuntime.setTheme(choice);
};
