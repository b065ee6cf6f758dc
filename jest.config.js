const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Workers inherit the time zone. Its offset is not a whole hour, which exposes UTC assumptions.
process.env.TZ = 'Asia/Kolkata';

const ESM_PACKAGES = 'uuid|victory|d3-|internmap|lucide-react-native|sonner-native';

function createProject(displayName, preset, options) {
  const [allowlist, ...ignorePatterns] = preset.transformIgnorePatterns;
  const { watchPlugins, ...projectPreset } = preset;

  return {
    ...projectPreset,
    displayName,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [allowlist.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...ignorePatterns],
    ...options,
  };
}

const screenTestOptions = {
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupScreens.ts'],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('unit', iosPreset, {
      testMatch: ['<rootDir>/{src,test,dev,plugins}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    }),
    createProject('ios', iosPreset, screenTestOptions),
    createProject('android', androidPreset, screenTestOptions),
  ],
};
