const reactNativeConfig = require('@react-native/eslint-config/flat');

const DATE_FNS_ROOT = {
  name: 'date-fns',
  message:
    "Import from 'date-fns/<function>': Metro bundles every export of the package root.",
};
const CACHE_MESSAGE = 'Reach the query cache through a hook in hooks/queries/.';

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
    rules: { 'no-restricted-imports': ['error', DATE_FNS_ROOT] },
  },
  {
    files: ['src/**'],
    ignores: ['src/data/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(invalidate|reset|refetch|cancel)Queries$/]',
          message: 'Call invalidateResource: only data/changes.ts invalidates.',
        },
        {
          selector: "ObjectExpression > Property[key.name='queryKey']",
          message: 'Build the key with defineQuery or definePagedQuery.',
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: ['**/*.test.*', '**/VirtualList.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            DATE_FNS_ROOT,
            {
              name: 'react',
              importNames: [
                'startTransition',
                'useDeferredValue',
                'useTransition',
              ],
              message:
                'FlashList drops its layouts while it renders, and throws if that render is interrupted.',
            },
            {
              name: '@shopify/flash-list',
              importNames: ['FlashList'],
              message:
                'Use VirtualList, which stays bounded on a hidden screen.',
            },
            {
              name: '@tanstack/react-query',
              importNames: ['useQueryClient', 'useQuery', 'useInfiniteQuery'],
              message: CACHE_MESSAGE,
            },
          ],
          patterns: [
            {
              group: ['**/data/queryClient', '**/data/cache'],
              message: CACHE_MESSAGE,
            },
          ],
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
