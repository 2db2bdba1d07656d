const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'node',
            testMatch: ['<rootDir>/**/*.test.ts'],
            modulePathIgnorePatterns: ['<rootDir>/(.cache|dist|generated)/'],
            moduleNameMapper,
            transform: { '\\.ts$': '@swc/jest' },
        },
    ],
};
