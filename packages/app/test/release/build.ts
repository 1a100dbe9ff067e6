import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT, packageFolder, run, runReactNative } from './tools';

export const BUILD_TIMEOUT_MS = 15 * 60_000;
// Hermes publishes no compiler for Linux on Arm.
export const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const COMPILERS: Record<string, string> = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

export async function bundleWithMetro(entry: string, platform: string, bundle: string): Promise<void> {
  const folder = path.dirname(bundle);
  // Android is built first, and leaves its compiled files for iOS.
  if (platform === 'android') rmSync(path.join(OUTPUT, 'shared'), { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await runReactNative(
    'cli.js',
    ...['bundle', '--platform', platform, '--entry-file', entry, '--dev', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
    ...['--config', require.resolve('./metro/config'), '--max-workers', '1'],
  );
}

/** Returns the path of the bytecode. */
export async function compileToBytecode(script: string, { optimised = true } = {}): Promise<string> {
  const compiler = path.join(packageFolder('hermes-compiler'), 'hermesc', COMPILERS[process.platform]!, 'hermesc');
  await run(compiler, optimised ? '-O' : '-O0', '-w', '-emit-binary', '-out', `${script}.hbc`, script);
  return `${script}.hbc`;
}
