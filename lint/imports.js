import path from 'node:path';

import { createNodeResolver, importX } from 'eslint-plugin-import-x';

const SERVER = 'packages/server/src';
const APP = 'packages/app/src';

/** A feature may call only the ones listed before it. */
const SERVER_FEATURES = [
  'accounts',
  'catalogue',
  'alerts',
  'prices',
  'imports',
  'outlooks',
  'content',
  'trades',
  'organisations',
  'ratings',
  'discovery',
  'books',
  'moderation',
];

const APP_FEATURES = [
  'catalogue',
  'alerts',
  'accounts',
  'prices',
  'content',
  'commodity',
  'imports',
  'moderation',
  'books',
  'trades',
  'organisations',
  'profile',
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

/** `callers` are the folders above the features. */
function featureZones(root, features, callers = []) {
  const entryZones = features.map((feature, index) => ({
    target: [...callers, ...features.slice(index + 1).map((later) => `features/${later}`)].map(
      (folder) => `${root}/${folder}`,
    ),
    from: `${root}/features/${feature}`,
    except: ['./index.ts'],
    message: 'Call a feature through its index.ts.',
  }));
  return [...layerZones(`${root}/features`, features), ...entryZones.filter(({ target }) => target.length > 0)];
}

const zones = [
  { target: 'packages', from: ['dev', 'e2e', 'bench'], message: 'The product never imports its tooling.' },
  ...layerZones(SERVER, [['schema', 'platform'], 'features', 'workflows', 'cli']),
  ...featureZones(SERVER, SERVER_FEATURES, ['cli', 'workflows']),
  ...layerZones(APP, ['platform', ['ui', 'api', 'state', 'i18n'], 'features', 'navigation']),
  ...featureZones(APP, APP_FEATURES),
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
      rules: {
        'import-x/no-duplicates': 'error',
        'import-x/no-restricted-paths': ['error', { basePath: path.dirname(import.meta.dirname), zones }],
      },
    },
    ...Object.entries(ALLOWED_SIBLINGS).map(([name, allowed]) => ({
      files: [`packages/${name}/src/**/*.{ts,tsx}`],
      ignores: tests,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'lucide-react-native', allowTypeImports: true, message: 'Its root adds 1.9 MB.' }],
            patterns: [
              { regex: `^@tarazu/(?!${allowed})`, message: 'Imports run one way: see docs/architecture.md.' },
              { regex: '^\\.\\./\\.\\.', message: 'Start from the # alias.' },
            ],
          },
        ],
      },
    })),
  ];
}
