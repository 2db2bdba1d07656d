const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');

// What each shipped folder may import. `dev`, `test` and `scripts` may import anything.
const MAY_IMPORT = {
    contract: [],
    engine: ['contract'],
    analyser: ['contract', 'engine'],
    report: ['contract'],
    src: ['contract', 'report', 'engine', 'analyser'],
    server: ['contract', 'engine', 'report'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'scripts'];

// Inside the app, imports flow down this list.
const APP_LAYERS = ['routes', 'screens', 'components', 'hooks', 'sync', 'crud', 'api', 'services'];

const zones = [
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
        target: folder,
        from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
    })),
    { target: 'src', from: 'analyser', except: ['./protocol'] },
    ...APP_LAYERS.slice(1).map((layer, index) => ({
        target: `src/${layer}`,
        from: APP_LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
    })),
];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'generated', '.cache', 'data', 'test-results']),
    expo,
    prettier,
    {
        settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            // The type checker covers these, and they parse every dependency to do it.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['**/*.test.{ts,tsx}'],
        rules: { 'import/no-restricted-paths': 'off' },
    },
]);
