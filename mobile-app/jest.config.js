const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@formatjs',
  '@?firebase/',
  'lucide-react-native',
];

const createTransform = (platform) => ({
  '\\.(m?js|jsx|tsx?)$': [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config'),
      // Jest's CommonJS runtime cannot evaluate import().
      plugins: ['dynamic-import-node'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ],
});

function createPhoneProject(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const assetTransforms = Object.entries(transform).filter(([pattern]) => pattern.includes('png'));
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['**/*.test.jsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    transform: { ...Object.fromEntries(assetTransforms), ...createTransform(platform) },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Restarts a worker that has accumulated the module graphs of many test files.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      rootDir: __dirname,
      testEnvironment: 'node',
      testMatch: ['**/*.test.js'],
      transform: createTransform('web'),
    },
  ],
};
