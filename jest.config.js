const shared = {
    // In Jest's sandbox each use of a global is a slow look-up, and the engine is all sums.
    sandboxInjectedGlobals: ['Math'],
    modulePathIgnorePatterns: ['<rootDir>/(.cache|dist|generated)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' },
};

// These ship as source or as ES modules, so they have to be compiled.
const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@shopify/flash-list',
    'birpc',
    'gifted-charts-core',
    'lucide-react-native',
    'standard-navigation',
];

// Of those, these need none of Babel's plugins, and SWC compiles them many times faster.
const PLAIN = [
    'expo-router/build/(?!testing-library)',
    'react-native-(gesture-handler|gifted-charts|keyboard-controller|reanimated|screens|svg)/',
    '@shopify/flash-list/',
    'gifted-charts-core/',
    'lucide-react-native/',
];

const swcFor = (platform) => ({
    jsc: {
        parser: { syntax: 'typescript', tsx: true },
        transform: {
            react: { runtime: 'automatic' },
            useDefineForClassFields: false,
            optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
        },
    },
});

const phone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/phone/native-mocks.js'],
    transform: {
        [`/node_modules/(${PLAIN.join('|')})(?!.*NativeComponent).*\\.m?[jt]sx?$`]: [
            '@swc/jest',
            swcFor(platform),
        ],
        '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
    // By default Jest leaves a core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    projects: [
        {
            ...shared,
            displayName: 'node',
            testMatch: ['<rootDir>/**/*.test.ts'],
            transform: { '\\.m?[jt]s$': '@swc/jest' },
            // These ship only as ES modules.
            transformIgnorePatterns: [
                '/node_modules/(?!(.*/)?(@litertjs|birpc|content-disposition|cookie)/)',
            ],
        },
        phone('ios'),
        phone('android'),
    ],
};
