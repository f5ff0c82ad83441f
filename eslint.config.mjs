import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/test/**']

// A layer imports only from the layers after it.
const LAYERS = [
    'app',
    'screens',
    'components',
    'hooks',
    'context',
    'services',
    'store',
    'api',
    'device',
    'i18n',
    'theme',
    'utils',
]

function restrictImports(files, forbiddenDirectories) {
    const directories = ['dev', 'test', ...forbiddenDirectories].join('|')
    const options = {
        patterns: [
            {
                regex: `^(\\.\\./)+(${directories})/`,
                message:
                    'Imports point down the layers; see docs/architecture.md.',
            },
        ],
        paths: [
            {
                name: 'react-native',
                importNames: ['StyleSheet'],
                message: 'Use styled-components for layout.',
            },
        ],
    }
    return {
        files: [files],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': ['error', options],
            'no-restricted-globals': [
                'error',
                'window',
                'document',
                'localStorage',
            ],
        },
    }
}

export default defineConfig(
    globalIgnores([
        '**/.expo',
        '**/dist',
        'android',
        'ios',
        'coverage',
        'playwright-report',
        'test-results',
        'server',
        'src/api/generated.ts',
    ]),
    eslint.configs.recommended,
    sonarjs.configs.recommended,
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescript.configs.strictTypeChecked],
        languageOptions: {
            parserOptions: {
                project: './tsconfig.json',
                tsconfigRootDir: import.meta.dirname,
            },
        },
        rules: {
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            '@typescript-eslint/no-confusing-void-expression': [
                'error',
                { ignoreArrowShorthand: true },
            ],
            // typescript-eslint's no-deprecated reports the same uses.
            'sonarjs/deprecation': 'off',
        },
    },
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            reactHooks.configs.flat.recommended,
        ],
        settings: { react: { version: 'detect' } },
        // TypeScript checks props.
        rules: { 'react/prop-types': 'off' },
    },
    restrictImports('src/*.{ts,tsx}', []),
    LAYERS.map((layer, index) =>
        restrictImports(`src/${layer}/**/*.{ts,tsx}`, LAYERS.slice(0, index)),
    ),
    {
        files: ['**/*.test.{ts,tsx}'],
        extends: [jest.configs['flat/recommended']],
        rules: {
            '@typescript-eslint/unbound-method': 'off',
            'jest/unbound-method': 'error',
        },
    },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
        // In React Native Testing Library, fireEvent returns a promise.
        rules: { 'testing-library/no-await-sync-events': 'off' },
    },
    {
        // Tests create their own accounts, and translations label password fields.
        files: [
            ...TEST_FILES,
            'e2e/**',
            'benchmarks/**',
            'src/i18n/locales/**',
        ],
        rules: { 'sonarjs/no-hardcoded-passwords': 'off' },
    },
    prettier,
)
