import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE_COLOUR = '#0a0a0a';

interface Variant {
    name: string;
    /** The URL scheme and slug. */
    slug: string;
    appId: string;
    /** The folder of its icons, from the Expo project that uses the variant. */
    images: string;
}

/** What the release and the development build share. */
export const appConfig = ({ name, slug, appId, images }: Variant): ExpoConfig => ({
    name,
    slug,
    version,
    scheme: slug,
    icon: `${images}/icon.png`,
    userInterfaceStyle: 'automatic',
    backgroundColor: PAGE_COLOUR,
    ios: {
        bundleIdentifier: appId,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: appId,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: `${images}/adaptive-foreground.png`,
            backgroundImage: `${images}/adaptive-background.png`,
            monochromeImage: `${images}/adaptive-foreground.png`,
        },
    },
    web: { output: 'single', favicon: `${images}/favicon.png` },
    plugins: [
        ['expo-router', { root: 'src/routes' }],
        [
            'expo-splash-screen',
            { image: `${images}/splash.png`, imageWidth: 160, backgroundColor: PAGE_COLOUR },
        ],
        [
            'expo-image-picker',
            {
                photosPermission:
                    'Tapework opens the fight video that you choose and analyses it on this phone.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        'expo-background-task',
    ],
    experiments: { reactCompiler: true },
});

export default appConfig({
    name: 'Tapework',
    slug: 'tapework',
    appId: process.env.APP_ID ?? 'app.tapework',
    images: './assets/images/release',
});
