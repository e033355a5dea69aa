const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SOURCE = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];

const STAYS_ON_DEVICE = 'Nothing may leave the device.';
const NOT_ON_HERMES = 'Hermes lacks this, although Node and the types accept it.';

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_AND_PUSH_CALLS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'downloadAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'uploadAsync',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'addPushTokenListener',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
];
const NETWORK_PACKAGES = ['expo/fetch', 'expo-updates', '@react-native-community/netinfo', 'axios'];
const HERMES_GAPS = [
  'toSorted',
  'groupBy',
  'withResolvers',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];

const anyOf = (names) => `/^(${names.join('|')})$/`;

const restrictedSyntax = [
  { selector: `Identifier[name=${anyOf(NETWORK_AND_PUSH_CALLS)}]`, message: STAYS_ON_DEVICE },
  { selector: 'Literal[value=/^(https?|wss?):/]', message: STAYS_ON_DEVICE },
  { selector: `MemberExpression[property.name=${anyOf(HERMES_GAPS)}]`, message: NOT_ON_HERMES },
  {
    selector: `MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']`,
    message: `Iterator helpers: ${NOT_ON_HERMES}`,
  },
  { selector: String.raw`Literal[regex.pattern=/\\p\{/i]`, message: NOT_ON_HERMES },
  {
    selector: `MemberExpression[property.name='localeCompare']`,
    message: 'Slow on Hermes: use compareText.',
  },
  {
    selector: `ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Pressable|Button|Touchable.+)$/]`,
    message: 'Build on Touchable or PressArea, which drop a slipped second tap.',
  },
  { selector: `JSXAttribute[name.name='aria-live']`, message: 'Silent on iOS: use LiveText.' },
  { selector: 'JSXText[value=/[a-z]/i]', message: 'Strings go through i18next.' },
  {
    selector: `JSXAttribute[name.name=/^(label|title|text|hint|caption|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal`,
    message: 'Strings go through i18next.',
  },
];

/** Imports point one way: screens, components, application, services, domain. */
function layer(files, forbiddenFolders, forbiddenPackages = []) {
  const inward = forbiddenFolders.flatMap((folder) => [`@/${folder}`, `**/../${folder}`]);
  const patterns = [
    { group: NETWORK_PACKAGES, message: STAYS_ON_DEVICE },
    { group: [...inward, ...forbiddenPackages], message: 'This layer must not know of that one.' },
  ].filter(({ group }) => group.length > 0);
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SCREENS = ['screens', 'navigation'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'ios', 'android', 'test-results'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: SOURCE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_ON_HERMES }],
    },
  },
  layer(SOURCE, []),
  layer(
    ['src/{screens,navigation}/**'],
    [],
    ['@/services/*/device*', 'expo-sqlite', 'expo-notifications'],
  ),
  layer(['src/{components,theme}/**'], [...SCREENS, 'services']),
  layer(
    ['src/{application,i18n}/**'],
    [...SCREENS, 'components', 'theme'],
    ['react-native', 'expo*'],
  ),
  layer(['src/services/**'], [...SCREENS, 'components', 'theme', 'application']),
  layer(
    ['src/domain/**'],
    [...SCREENS, 'components', 'theme', 'application', 'services', 'i18n'],
    ['react*', 'expo*', 'zustand'],
  ),
]);
