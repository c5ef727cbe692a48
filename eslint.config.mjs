import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** Returns a zone that forbids `targets` to import from `sources`, both relative to mobile/src. */
function restrictLayer(targets, sources) {
  return {
    target: targets.map((layer) => `mobile/src/${layer}`),
    from: sources.map((layer) => `mobile/src/${layer}`),
    except: ['./generated'],
    message:
      'Imports point one way: screens → components and hooks → api, store and services → utils.',
  };
}

const layerZones = [
  restrictLayer(['components', 'hooks'], ['screens']),
  restrictLayer(['api', 'store', 'services'], ['screens', 'components', 'hooks']),
  restrictLayer(['utils'], ['screens', 'components', 'hooks', 'api', 'store', 'services']),
  {
    target: ['mobile/src', 'mobile/index.ts'],
    from: ['dev', 'e2e', 'mobile/__tests__'],
    message: 'Production code must not import development or test code.',
  },
  {
    target: ['mobile/src/*.{ts,tsx}', 'mobile/src/!(services)/**', 'dev'],
    from: 'mobile/src/services/native',
    message: 'Only mobile/index.ts imports the native services. Use DeviceServices.',
  },
];

const restrictedImports = [
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons: one font, not all.' },
  { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', allowTypeImports: true, message: 'Import date-fns/locale/<tag>.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet from components/ui.' },
  { name: 'react-native-web', message: 'Only dev/preview runs in a browser.' },
  { name: 'react-dom', message: 'Only dev/preview runs in a browser.' },
];

const deviceModuleImports = [
  '@react-native-community/datetimepicker',
  'expo-calendar',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'react-native-maps',
].map((name) => ({ name, message: 'Only services/native imports it. Use DeviceServices.' }));

const restrictedProperties = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
  (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
);

const restrictedSyntax = [
  {
    selector: 'Identifier[name=/^(geocodeAsync|reverseGeocodeAsync)$/]',
    message: 'The system geocoder sends the location to a server. Use the bundled city list.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The app has no web branch. Pass a stand-in from dev/preview.',
  },
  {
    selector:
      '[callee.property.name=/^(DateTimeFormat|toLocale.*String)$/] Property[key.name="timeZone"][value.value!="UTC"]',
    message: 'The server resolves time zones. Display the wall-clock part of the timestamp.',
  },
];

export default defineConfig([
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    '**/coverage/',
    '**/dist/',
    'mobile/src/api/generated/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package to repeat what the compiler checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'max-lines': ['error', 350],
      'no-empty': 'error',
      'no-warning-comments': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: ['mobile/__tests__/**', 'dev/screenshots/scenarios/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/src/**', 'mobile/index.ts'],
    rules: {
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
      'no-restricted-imports': ['error', ...restrictedImports, ...deviceModuleImports],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['mobile/src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', ...restrictedImports] },
  },
  {
    files: ['e2e/**', 'mobile/__tests__/**', 'dev/screenshots/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'waitForTimeout', message: 'Wait for a condition.' },
        { object: 'test', property: 'only' },
        { object: 'test', property: 'skip' },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ['**/fixtures.ts'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
