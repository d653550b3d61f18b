const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['android', 'ios', 'output', 'server', 'src/api/generated'] },
  ...reactNativeConfig,
  {
    rules: {
      // Navigators and lists take render functions as props.
      'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message:
            "Import from 'date-fns/<function>': Metro bundles every export of the package root.",
        },
      ],
    },
  },
  { files: ['dev/**'], rules: { 'react-native/no-inline-styles': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
];
