const { version } = require('../package.json');
const { withVideosOutOfBackups } = require('./videos-out-of-backups');

const PAGE_COLOUR = '#0a0a0a';

// Expo's template and libraries declare these, and we use none of them.
const UNUSED_PERMISSIONS = [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'ACCESS_WIFI_STATE',
];

/**
 * What the release and the development build share. `images` and `routes` are folders, named from
 * the Expo project that uses the variant.
 *
 * @param {{ name: string, slug: string, appId: string, images: string, routes?: string }} variant
 * @returns {import('expo/config').ExpoConfig}
 */
exports.appVariant = ({ name, slug, appId, images, routes }) =>
    withVideosOutOfBackups({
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
            blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
            adaptiveIcon: {
                foregroundImage: `${images}/adaptive-foreground.png`,
                backgroundImage: `${images}/adaptive-background.png`,
                monochromeImage: `${images}/adaptive-foreground.png`,
            },
        },
        web: { output: 'single', favicon: `${images}/favicon.png` },
        plugins: [
            ['expo-router', routes ? { root: routes } : {}],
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
