const expoPreset = require('jest-expo/jest-preset')

const ESM_PACKAGES = 'react-redux|@reduxjs|immer|@shopify/flash-list|@formatjs'

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/test/jestSetup.ts'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
    // The first render in a file also transforms React Native's lazily required modules.
    testTimeout: 120_000,
}
