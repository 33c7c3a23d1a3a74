import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UI_LAYERS = ['components', 'navigation', 'screens', 'theme'];

/** For each directory of `src/`, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  core: [],
  billing: [],
  i18n: ['core'],
  vault: ['core'],
  widgets: ['billing', 'core', 'i18n', 'vault'],
  engine: ['billing', 'core', 'i18n', 'vault', 'widgets'],
  services: ['billing', 'vault'],
  platform: [
    'billing',
    'core',
    'i18n',
    'services',
    'theme',
    'vault',
    'widgets',
  ],
  store: ['billing', 'core', 'i18n', 'services', 'vault', 'widgets'],
  ...Object.fromEntries(
    UI_LAYERS.map(layer => [
      layer,
      [
        ...UI_LAYERS,
        'billing',
        'core',
        'i18n',
        'services',
        'store',
        'vault',
        'widgets',
      ],
    ]),
  ),
};

/** These directories are bundled into the engine, which has no React. */
const ENGINE_LAYERS = ['billing', 'core', 'engine', 'i18n', 'vault', 'widgets'];

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenDirectories = [
    ...Object.keys(ALLOWED_IMPORTS),
    'dev',
    'test',
  ].filter(name => name !== layer && !allowedLayers.includes(name));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
      message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'libraries'}.`,
    },
    {
      regex: '^(date-fns|lucide-react-native)$',
      allowTypeImports: true,
      message: 'Metro does not tree-shake. Import a subpath.',
    },
  ];
  if (ENGINE_LAYERS.includes(layer)) {
    patterns.push({
      regex: '^@?react',
      message: `src/${layer} runs in the engine, without React.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '.preview',
    'android',
    'build',
    'coverage',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettier,
);
