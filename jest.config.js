const shared = {
    modulePathIgnorePatterns: ['<rootDir>/(.cache|dist|generated)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' },
};

// These ship as source or as ES modules, so Babel has to see them.
const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@shopify/flash-list',
    'gifted-charts-core',
    'lucide-react-native',
    'standard-navigation',
];

const phone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/phone/native-mocks.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...shared,
            displayName: 'node',
            // In Jest's sandbox each use of a global is a slow look-up, and the engine is all sums.
            sandboxInjectedGlobals: ['Math'],
            testMatch: ['<rootDir>/**/*.test.ts'],
            transform: { '\\.[jt]s$': '@swc/jest' },
            // The server's two dependencies that ship only as ES modules.
            transformIgnorePatterns: ['/node_modules/(?!(.*/)?(content-disposition|cookie)/)'],
        },
        phone('ios'),
        phone('android'),
    ],
};
