const presets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

const SCRIPTS = String.raw`\.[jt]sx?$`;

function project([platform, { watchPlugins, ...preset }]) {
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.tsx'],
    // Screens are compiled as they are for release.
    transform: {
      ...preset.transform,
      [SCRIPTS]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/native/nativeModules.ts',
      '<rootDir>/tests/native/setup.ts',
    ],
  };
}

module.exports = {
  projects: Object.entries(presets).map(project),
  testTimeout: 120_000,
  // Most of a first run is compiling React Native, which each further worker would repeat.
  maxWorkers: 1,
};
