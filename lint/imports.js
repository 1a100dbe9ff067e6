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
  'pages',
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
  'deliveries',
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
  ...layerZones(APP, ['platform', ['ui', 'api', 'state', 'i18n'], 'queries', 'features', 'navigation']),
  ...featureZones(APP, APP_FEATURES),
];

/** What each package may take from its siblings, as a pattern for the name after `@tarazu/`. */
const ALLOWED_SIBLINGS = {
  domain: '$',
  chart: 'domain/format$',
  server: 'domain/|chart/drawing$',
  app: 'domain/|chart|server/routes$',
};

const ONLY_IN_QUERIES = 'Requests, keys and the cache belong in src/queries: see docs/app.md.';

/** What an app feature may not take from the layers below it. */
const KEPT_FROM_FEATURES = [
  {
    regex: '^#api',
    allowImportNames: [
      ...['ApiError', 'NetworkError', 'errorMessage', 'isRefused', 'reportIfFault'],
      ...['perform', 'signOut', 'useFollowNegotiation', 'useLiveEvent', 'useOnConnect'],
    ],
  },
  { regex: '^hono/' },
  { regex: '^#queries/', importNamePattern: '(_KEY|Key|Api)$' },
  { regex: '^@tanstack/react-query$', allowImportNames: ['useMutation'] },
].map((pattern) => ({ ...pattern, allowTypeImports: true, message: ONLY_IN_QUERIES }));

/** Hono's JSX keeps its context in an AsyncLocalStorage. */
const PROMISE_HOOKS = {
  regex: '^(node:async_hooks|hono/(jsx|context-storage))',
  message: 'On Node 20 this slows every promise in the process.',
};

function restrictedImports(name, further = []) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'lucide-react-native', allowTypeImports: true, message: 'Its root adds 1.9 MB.' }],
        patterns: [
          {
            regex: `^@tarazu/(?!${ALLOWED_SIBLINGS[name]})`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
          { regex: '^\\.\\./\\.\\.', message: 'Start from the # alias.' },
          ...further,
        ],
      },
    ],
  };
}

function resolvingFor(platform) {
  const extensions = ['.ts', '.tsx', `.${platform}.ts`, `.${platform}.tsx`];
  // Without the first setting the plugin follows no import into a TypeScript file, and so finds no circle.
  return { 'import-x/extensions': ['.ts', '.tsx'], 'import-x/resolver-next': [createNodeResolver({ extensions })] };
}

export function importRules(tests) {
  return [
    {
      files: ['packages/**/*.{ts,tsx}'],
      ignores: tests,
      plugins: { 'import-x': importX },
      settings: resolvingFor('native'),
      rules: {
        'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }],
        'import-x/no-duplicates': 'error',
        'import-x/no-restricted-paths': ['error', { basePath: path.dirname(import.meta.dirname), zones }],
      },
    },
    { files: ['packages/**/*.web.{ts,tsx}'], settings: resolvingFor('web') },
    ...Object.keys(ALLOWED_SIBLINGS).map((name) => ({
      files: [`packages/${name}/src/**/*.{ts,tsx}`],
      ignores: tests,
      rules: restrictedImports(name, [PROMISE_HOOKS]),
    })),
    {
      files: [`${APP}/features/**/*.{ts,tsx}`],
      // The books are a database on the device, which syncs by itself and not through queries.
      ignores: [...tests, `${APP}/features/books/store/server.ts`],
      rules: restrictedImports('app', KEPT_FROM_FEATURES),
    },
  ];
}
