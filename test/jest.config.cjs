const path = require('node:path');

// The sample records are in São Paulo time. Workers inherit the zone from this process.
process.env.TZ = 'America/Sao_Paulo';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'moti',
  'd3-',
  'internmap',
  'p-timeout',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = transform[SCRIPT_PATTERN];
  const transformer = [
    babelJest,
    {
      caller: { ...caller, supportsReactCompiler: true },
      configFile: path.join(ROOT_DIRECTORY, 'app/babel.config.js'),
      plugins: [require.resolve('./app/support/transformDynamicImport.cjs')],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/app', '<rootDir>/app/src', '<rootDir>/domain/src'],
    testMatch: [
      '<rootDir>/test/app/**/*.test.ts?(x)',
      `<rootDir>/test/app/**/*.test.${platform}.ts?(x)`,
    ],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    resolver: '<rootDir>/test/app/support/resolveModule.cjs',
    moduleNameMapper: { '/global\\.css$': '<rootDir>/test/app/support/loadStyles.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/app/support/mockModules.ts',
      '<rootDir>/test/app/support/failOnConsoleError.ts',
    ],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    clearMocks: true,
  };
}

module.exports = {
  rootDir: ROOT_DIRECTORY,
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/app/support/compileStyles.cjs',
  maxWorkers: 2,
  testTimeout: 60_000,
};
