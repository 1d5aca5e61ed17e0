// ESLint rules for mistakes that a browser forgives and a phone doesn't, and for leaks.

const NOT_ON_PHONES = 'Hermes, the JavaScript engine on phones, can’t be counted on to have this.';
const NO_NETWORK = 'Nothing leaves the phone.';

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'navigator',
  'WebAssembly',
  'window',
];
const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};
const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];
const NETWORK_METHODS = ['createDownloadTask', 'createUploadTask', 'downloadFileAsync', 'upload'];

const DIRECTIVE = "[body.0.directive='worklet']";
const OTHER_SOURCE = '[source]:not([source.value=/\\.worklet$/])';

const RESTRICTED_SYNTAX = [
  {
    // An iterator helper, as in `map.keys().filter(…)`.
    selector:
      'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
    message: NOT_ON_PHONES,
  },
  {
    selector:
      "ImportDeclaration[source.value='expo-image'] ~ * JSXOpeningElement[name.name='Image']:not(:has(JSXAttribute[name.name='cachePolicy'], JSXSpreadAttribute))",
    message: 'Set cachePolicy, or expo-image keeps its own copy on disk.',
  },
];

const shippedRules = {
  'no-alert': 'error',
  'no-console': 'error',
  'import/no-nodejs-modules': 'error',
  'no-restricted-globals': [
    'error',
    {
      checkGlobalObject: true,
      globals: [
        ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_ON_PHONES })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
      ],
    },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_ON_PHONES },
    ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: NOT_ON_PHONES })),
    ),
    ...NETWORK_METHODS.map((property) => ({ property, message: NO_NETWORK })),
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'react-native',
      importNames: ['Alert', 'Modal'],
      message: 'It would show above the lock. Use shared/feedback or Overlay.',
    },
    { name: 'expo/fetch', message: NO_NETWORK },
  ],
  'no-restricted-syntax': [
    'error',
    ...RESTRICTED_SYNTAX,
    { selector: `Program${DIRECTIVE}`, message: 'Name this file *.worklet.ts.' },
  ],
};

const workletRules = {
  // A worklet captures what it uses at the point where it is defined, so nothing is hoisted.
  '@typescript-eslint/no-use-before-define': 'error',
  'no-restricted-syntax': [
    'error',
    ...RESTRICTED_SYNTAX,
    { selector: `Program:not(${DIRECTIVE})`, message: "Start this file with 'worklet'." },
    {
      selector: `:matches(ImportDeclaration[importKind='value'], [exportKind='value'])${OTHER_SOURCE}`,
      message: 'A worklet file imports only other worklet files, and types.',
    },
    {
      selector: ':function > AssignmentPattern > :matches(Identifier, MemberExpression).right',
      message: 'On the UI thread, defaults are read before captured values exist.',
    },
    {
      selector: "Program > VariableDeclaration[kind='let']",
      message: 'Each thread would change its own copy of this.',
    },
  ],
};

module.exports = { shippedRules, workletRules };
