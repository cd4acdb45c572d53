const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const INJECTED_DIRECTORIES = ['adapters', 'dev', 'test'];
// Each layer may import only from its own row and the rows after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['contexts'],
  ['services'],
  ['music', 'constants', 'utils', 'interfaces', 'locales'],
];

function restrictImports(files, directories) {
  const pattern = {
    regex: `^\\.{1,2}/(\\.\\./)*(${directories.join('|')})(/|$)`,
    message: 'This import runs against the layer order in docs/architecture.md.',
  };
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '**/generated/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      ecmaVersion: 'latest',
      globals: {
        ...globals['shared-node-browser'],
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.web.js', '**/browser/**', 'scripts/bench/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.audioWorklet } },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['App.js'], INJECTED_DIRECTORIES),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer.map((directory) => `src/${directory}/**`),
      [...INJECTED_DIRECTORIES, ...LAYERS.slice(0, index).flat()]
    )
  ),
];
