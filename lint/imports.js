import path from 'node:path';

import { createNodeResolver, importX } from 'eslint-plugin-import-x';

const SERVER = 'packages/server/src';
const APP = 'packages/app/src';

/** A server feature may call only the ones listed before it. */
const SERVER_FEATURES = [
  'accounts',
  'catalogue',
  'alerts',
  'prices',
  'imports',
  'outlooks',
  'content',
  'organisations',
  'trades',
  'ratings',
  'discovery',
  'books',
  'moderation',
];

/** Layers are listed lowest first, and none may import a later one. */
function layerZones(root, layers) {
  const inRoot = (folders) => folders.flat().map((folder) => `${root}/${folder}`);
  return layers.slice(0, -1).map((layer, index) => ({
    target: inRoot([layer]),
    from: inRoot(layers.slice(index + 1)),
    message: 'Imports run one way: see docs/architecture.md.',
  }));
}

const featureEntryZones = SERVER_FEATURES.map((feature, index) => ({
  target: ['cli', 'workflows', ...SERVER_FEATURES.slice(index + 1).map((later) => `features/${later}`)].map(
    (folder) => `${SERVER}/${folder}`,
  ),
  from: `${SERVER}/features/${feature}`,
  except: ['./index.ts'],
  message: 'Call a feature through its index.ts.',
}));

const zones = [
  { target: 'packages', from: ['dev', 'e2e', 'bench'], message: 'The product never imports its tooling.' },
  ...layerZones(SERVER, [['schema', 'platform'], 'features', 'workflows', 'cli']),
  ...layerZones(`${SERVER}/features`, SERVER_FEATURES),
  ...featureEntryZones,
  ...layerZones(APP, ['platform', ['ui', 'api', 'state', 'i18n'], 'features', 'navigation']),
];

/** What each package may take from its siblings, as a pattern for the name after `@tarazu/`. */
const ALLOWED_SIBLINGS = {
  domain: '$',
  chart: 'domain/format$',
  server: 'domain/',
  app: 'domain/|chart|server/routes$',
};

export function importRules(tests) {
  return [
    {
      files: ['packages/**/*.{ts,tsx}'],
      ignores: tests,
      plugins: { 'import-x': importX },
      settings: {
        'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx'] })],
      },
      rules: { 'import-x/no-restricted-paths': ['error', { basePath: path.dirname(import.meta.dirname), zones }] },
    },
    ...Object.entries(ALLOWED_SIBLINGS).map(([name, allowed]) => ({
      files: [`packages/${name}/src/**/*.{ts,tsx}`],
      ignores: tests,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'lucide-react-native', allowTypeImports: true, message: 'Its root adds 1.9 MB.' }],
            patterns: [{ regex: `^@tarazu/(?!${allowed})`, message: 'Imports run one way: see docs/architecture.md.' }],
          },
        ],
      },
    })),
  ];
}
