import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|benchmark|scripts)/|^react-(native-web|dom)',
  message: 'The phone source must not import tooling or browser code.',
};
const LUCIDE_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by its path: the root import bundles every icon.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex:
    'services/native|async-storage|keep-awake|^uuid$|^react-native-(sound|haptic-feedback|localize)$',
  message: 'Native services arrive through the `services` prop of App.',
};
const NON_RULE_IMPORTS = {
  regex: '^(?!\\./)',
  message: 'rules/ imports only from rules/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', 'build', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {rules: {eqeqeq: 'error', curly: 'error'}},
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['App.tsx', '{src,dev,scripts,benchmark}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  restrictImports(
    ['App.tsx', 'src/**/*.{ts,tsx}'],
    [TOOLING_IMPORTS, LUCIDE_ROOT_IMPORT, NATIVE_ADAPTER_IMPORTS],
  ),
  restrictImports(['index.js', 'src/services/native/*.ts'], [TOOLING_IMPORTS]),
  restrictImports(['src/rules/*.ts'], [NON_RULE_IMPORTS]),
);
