const { availableParallelism } = require('node:os')

const expoPreset = require('jest-expo/jest-preset')

const ESM_PACKAGES = 'react-redux|@reduxjs|immer|@shopify/flash-list|@formatjs'
const PHONE_TEST_PATTERN = '\\.phone\\.test\\.tsx?$'

const sharedOptions = {
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/test/jestSetup.ts'],
    // React Native keeps an immediate's handle between tests. Passing a fake handle to the
    // real clearImmediate corrupts Node.js's count of immediates, and later ones never run.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
}

/** Runs the `*.phone.test` files with the platform's own modules and the native adapters. */
function buildPhoneProject(platform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.phone.test.ts?(x)'],
        setupFilesAfterEnv: [
            ...sharedOptions.setupFilesAfterEnv,
            '<rootDir>/src/test/nativeModuleMocks.ts',
        ],
    }
}

module.exports = {
    projects: [
        {
            ...sharedOptions,
            displayName: 'app',
            preset: 'jest-expo',
            testPathIgnorePatterns: [PHONE_TEST_PATTERN],
        },
        buildPhoneProject('android'),
        buildPhoneProject('ios'),
    ],
    // The first render in a file also transforms React Native's lazily required modules.
    testTimeout: 300_000,
    // Jest's default on two cores is one process, whose heap grows with every test file.
    maxWorkers: Math.min(availableParallelism(), 4),
    workerIdleMemoryLimit: '1500MB',
}
