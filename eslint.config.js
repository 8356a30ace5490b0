const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'screens', 'components', 'state', 'services', 'lib'];
const LIB_LAYERS = [
  'example',
  'project-list',
  'settings',
  'reports',
  'print',
  'gantt',
  'revision',
  'merge',
  'compare',
  'formats',
  'leveling',
  'forecast',
  'update',
  'edits',
  'analysis',
  'explain',
  'schedule',
  'text',
  'calendar',
  'model',
  'jobs',
];
/** The pipelines, then one directory for each format, then the parts that formats share. */
const FORMAT_LAYERS = [
  'export',
  'import',
  'gan',
  'primavera',
  'mpp',
  'mspdi',
  'mpx',
  'planner',
  'ganttproject',
  'xlsx',
  'csv',
  'shared',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Returns the zones that keep each of `layers`, under `directory`, from importing a layer before it. */
function createLayerZones(directory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${directory}/${layer}`,
    from: layers.slice(0, index + 1).map((outerLayer) => `${directory}/${outerLayer}`),
    message: `Imports point one way: ${layers.join(' -> ')}.`,
  }));
}

const layerZones = [
  ...createLayerZones('./src', LAYERS),
  ...createLayerZones('./src/lib', LIB_LAYERS),
  ...createLayerZones('./src/lib/formats', FORMAT_LAYERS),
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const slowProperties = [{ property: 'localeCompare', message: 'Reuse one Intl.Collator; each call constructs one.' }];
const impureProperties = [
  { object: 'Date', property: 'now', message: 'src/lib takes the time as a parameter.' },
  { object: 'Math', property: 'random', message: 'src/lib takes a seeded generator as a parameter.' },
];
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]';

module.exports = defineConfig([
  { ignores: ['build/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript already checks these, and they dominate the lint time.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e'] }] },
      ],
      'no-restricted-properties': ['error', ...hermesProperties, ...slowProperties],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Iterator', 'Buffer', 'Worker', 'crypto', 'structuredClone', 'TextDecoder'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app uses no network.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes does not implement iterator helpers.' },
        { selector: 'Literal[value="web"]', message: 'Browser stand-ins belong in dev/.' },
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|zustand|node:)', message: 'src/lib is pure TypeScript.' }] },
      ],
      'no-restricted-properties': ['error', ...hermesProperties, ...slowProperties, ...impureProperties],
    },
  },
]);
