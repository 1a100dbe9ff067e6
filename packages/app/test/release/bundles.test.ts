import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP, OUTPUT, packageFolder, read, run, runReactNative } from './tools';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const BUILD_TIMEOUT_MS = 15 * 60_000;
const BYTECODE_SIGNATURE = 'c61fbc03c103191f';
const COMPILERS: Record<string, string> = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
// Hermes publishes no compiler for Linux on Arm.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const testWithCompiler = HAS_COMPILER ? test : test.skip;

const OWN_SOURCE = /^packages\/(app\/index\.js$|app\/build\/viewer\.webscript$|(app|chart|domain)\/src\/)/;
const NOT_FOR_PHONES = /\.(web|test)\.tsx?$|languages\/\w+\/server\//;
const WEB_LIBRARY = /node_modules\/(react-native-web|react-dom|canvaskit-wasm|pdfjs-dist|idb-keyval|@simplewebauthn)\//;

const bundleOf = (platform: string) => path.join(OUTPUT, platform, 'index.bundle');

async function bundleFor(platform: string): Promise<void> {
  const bundle = bundleOf(platform);
  const folder = path.dirname(bundle);
  mkdirSync(folder, { recursive: true });
  await runReactNative(
    'cli.js',
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
    ...['--config', require.resolve('./metro/config'), '--max-workers', '1'],
  );
}

beforeAll(async () => {
  for (const folder of [...PLATFORMS, 'shared']) rmSync(path.join(OUTPUT, folder), { recursive: true, force: true });
  for (const platform of PLATFORMS) await bundleFor(platform);
}, BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('the release bundle for %s', (platform) => {
  const bundle = bundleOf(platform);

  test('is at most 6 MB, as Metro minifies it', () => {
    expect(statSync(bundle).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('holds nothing of the browser app, the server, the tests or dev/', () => {
    const { sources } = JSON.parse(read(`${bundle}.map`)) as { sources: string[] };
    const files = sources.filter(path.isAbsolute).map((file) => path.relative(path.join(APP, '../..'), file));
    const own = files.filter((file) => !file.includes('node_modules/'));

    expect(own).toContain('packages/app/src/platform/storage/storage.native.ts');
    expect(own.filter((file) => !OWN_SOURCE.test(file) || NOT_FOR_PHONES.test(file))).toEqual([]);
    expect(files.filter((file) => WEB_LIBRARY.test(file))).toEqual([]);
  });

  test("ships the document viewer's script beside it", () => {
    expect(readdirSync(path.dirname(bundle), { recursive: true })).toContain(
      platform === 'android' ? 'raw/build_viewer.webscript' : 'assets/build/viewer.webscript',
    );
  });

  testWithCompiler(
    'compiles to Hermes bytecode',
    async () => {
      const compiler = path.join(packageFolder('hermes-compiler'), 'hermesc', COMPILERS[process.platform]!, 'hermesc');
      await run(compiler, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
      expect(readFileSync(`${bundle}.hbc`).toString('hex', 0, 8)).toBe(BYTECODE_SIGNATURE);
    },
    BUILD_TIMEOUT_MS,
  );
});
