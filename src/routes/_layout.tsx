import { useFonts } from 'expo-font';
import {
    DarkTheme,
    DefaultTheme,
    type ErrorBoundaryProps,
    SplashScreen,
    Stack,
    ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { FONTS } from '@/components/primitives/fonts';
import { useServices } from '@/hooks/use-services';
import OpenElsewhereScreen from '@/screens/open-elsewhere';

export const ErrorBoundary = ({ retry }: ErrorBoundaryProps) => {
    const { t } = useTranslation();
    return (
        <Screen>
            <ErrorState message={t('crashed')} onRetry={retry} />
        </Screen>
    );
};

const RootLayout = () => {
    const { session, AnalyserView, onError } = useServices();
    const { storage, workspace } = useStore(session.state);
    const [fontsLoaded, fontsError] = useFonts(FONTS);
    const ready = storage === 'open' && (fontsLoaded || fontsError !== null);

    const { theme, rt } = useUnistyles();
    const dark = rt.themeName === 'dark';
    const base = dark ? DarkTheme : DefaultTheme;
    const { page } = theme.colors;

    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    useEffect(() => {
        setBackgroundColorAsync(page).catch(onError);
    }, [page, onError]);

    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
                    <StatusBar style={dark ? 'light' : 'dark'} />
                    {ready && (
                        <Stack screenOptions={{ headerShown: false }}>
                            <Stack.Protected guard={workspace !== null}>
                                <Stack.Screen name="(app)" />
                            </Stack.Protected>
                            <Stack.Protected guard={workspace === null}>
                                <Stack.Screen name="sign-in" />
                            </Stack.Protected>
                        </Stack>
                    )}
                    {storage === 'lost' && <OpenElsewhereScreen />}
                    <AnalyserView />
                </ThemeProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
};

export default RootLayout;
