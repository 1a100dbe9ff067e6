import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { bytesRun, FIRST_SCREENS, startOnNode } from '../hermes/startUp';
import { BUILD_TIMEOUT_MS, bundleWithMetro, compileToBytecode, HAS_COMPILER } from './build';
import { APP, OUTPUT, read } from './tools';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 7_000_000;
const BYTECODE_SIGNATURE = 'c61fbc03c103191f';
const testWithCompiler = HAS_COMPILER ? test : test.skip;

const OWN_SOURCE =
  /^packages\/(app\/(index\.js|package\.json)$|app\/build\/(viewer\.webscript$|libraries\/)|(app|chart|domain)\/src\/)/;
const NOT_FOR_PHONES = /\.(web|test)\.tsx?$|languages\/\w+\/server\//;
const WEB_LIBRARY = /node_modules\/(react-native-web|react-dom|canvaskit-wasm|pdfjs-dist|idb-keyval|@simplewebauthn)\//;
const UNTRIMMED = /node_modules\/(zod\/|valibot\/|es-toolkit\/dist\/index)/;

const bundleOf = (platform: string) => path.join(OUTPUT, platform, 'index.bundle');

beforeAll(async () => {
  for (const folder of PLATFORMS) rmSync(path.join(OUTPUT, folder), { recursive: true, force: true });
  for (const platform of PLATFORMS) await bundleWithMetro('index.js', platform, bundleOf(platform));
}, BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('the release bundle for %s', (platform) => {
  const bundle = bundleOf(platform);

  test('is at most 7 MB, as Metro minifies it', () => {
    expect(statSync(bundle).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('holds nothing of the browser app, the server, the tests or dev/, and no untrimmed library', () => {
    const { sources } = JSON.parse(read(`${bundle}.map`)) as { sources: string[] };
    const files = sources.filter(path.isAbsolute).map((file) => path.relative(path.join(APP, '../..'), file));
    const own = files.filter((file) => !file.includes('node_modules/'));

    expect(own).toContain('packages/app/src/platform/storage/storage.native.ts');
    expect(own.filter((file) => !OWN_SOURCE.test(file) || NOT_FOR_PHONES.test(file))).toEqual([]);
    expect(files.filter((file) => WEB_LIBRARY.test(file) || UNTRIMMED.test(file))).toEqual([]);
  });

  test("ships the document viewer's script beside it", () => {
    expect(readdirSync(path.dirname(bundle), { recursive: true })).toContain(
      platform === 'android' ? 'raw/build_viewer.webscript' : 'assets/build/viewer.webscript',
    );
  });

  testWithCompiler(
    'compiles to Hermes bytecode',
    async () => {
      // Optimising takes most of the time, and refuses nothing.
      const bytecode = await compileToBytecode(bundle, { optimised: false });
      expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(BYTECODE_SIGNATURE);
    },
    BUILD_TIMEOUT_MS,
  );
});

test.each(FIRST_SCREENS)('at most $maxBytes bytes of code run before $name shows', async (screen) => {
  const bundle = bundleOf('android');
  const startUp = await startOnNode(bundle, screen);
  expect(bytesRun(bundle, startUp)).toBeLessThanOrEqual(screen.maxBytes);
});

test.each([
  { appState: 'background', listens: true },
  { appState: 'active', listens: false },
] as const)('started as $appState, it listens to notifications at once: $listens', async ({ appState, listens }) => {
  const { nativeModules } = await startOnNode(bundleOf('android'), { ...FIRST_SCREENS[0]!, appState });
  expect(nativeModules.includes('NotifeeApiModule')).toBe(listens);
});
