const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/index.test.ts', '<rootDir>/src/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/src/models/'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  clearMocks: true,
}));

/** The models import nothing from React Native, so they run once and without its mocks. */
const modelsProject = { displayName: 'models', testMatch: ['<rootDir>/src/models/**/*.test.ts'] };

// With a cold cache, a file's first render also transforms React Native's lazily loaded modules.
module.exports = { testTimeout: 90_000, projects: [...platformProjects, modelsProject] };
