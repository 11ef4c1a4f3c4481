// These packages ship only ES modules, which Jest runs after transforming them.
const ES_MODULE_PACKAGES = [
  '@borewit',
  '@formatjs',
  '@material',
  '@tokenizer',
  'media-typer',
  'music-metadata',
  'saxen',
  'strtok3',
  'token-types',
  'win-guid',
];

// Logic runs in plain Node against fakes. Screens are tested in a browser, by the e2e suite.
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  testTimeout: 60000,
  // A global lookup is slow in Jest's sandbox, and signal loops make millions of them.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['/build/', '/dist/', '/.expo/'].map((name) => `<rootDir>(/dev)?${name}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
