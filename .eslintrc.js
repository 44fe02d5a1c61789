/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'components', 'state', 'services', 'i18n', 'theme', 'types', 'domain'],
  device: ['components', 'state', 'services', 'i18n', 'theme', 'types', 'domain'],
  screens: ['components', 'state', 'services', 'i18n', 'theme', 'types', 'domain'],
  components: ['state', 'services', 'i18n', 'theme', 'types', 'domain'],
  state: ['services', 'i18n', 'domain'],
  services: ['i18n', 'theme', 'domain'],
  i18n: ['domain'],
  theme: ['domain'],
  types: ['i18n', 'theme', 'domain'],
  domain: [],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map(name => `./${name}`),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '/screenshots/', 'vendor/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', 'sibling'],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { zones: [...importZones, { target: './src', from: ['./dev', './test'] }] },
        ],
      },
    },
    { files: ['test/**', '*.test.*'], env: { jest: true, node: true } },
    { files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**'], env: { browser: true, node: true } },
  ],
};
