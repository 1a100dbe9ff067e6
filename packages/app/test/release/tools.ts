import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

// The benchmarks import this through tsx, which gives it no `__dirname`.
export const APP = path.dirname(require.resolve('../../package.json'));
export const OUTPUT = path.join(APP, 'build/release');

export const packageFolder = (name: string) => path.dirname(require.resolve(`${name}/package.json`));
export const read = (...parts: string[]) => readFileSync(path.resolve(APP, ...parts), 'utf8');

/** The dependencies that have native code. */
export const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
  .map((name) => ({ name, folder: path.join(APP, '../../node_modules', name) }))
  .filter(
    ({ folder }) => readdirSync(folder).some((file) => file.endsWith('.podspec')) && existsSync(`${folder}/android`),
  );

export async function run(program: string, ...args: string[]): Promise<string> {
  // Babel and Metro would otherwise build for Jest.
  const { NODE_ENV, JEST_WORKER_ID, ...env } = process.env;
  return (await promisify(execFile)(program, args, { cwd: APP, env, maxBuffer: Infinity })).stdout;
}

export function runReactNative(script: string, ...args: string[]): Promise<string> {
  // Babel makes much short-lived garbage, which is cheaper to collect in a larger young heap.
  return run(process.execPath, '--max-semi-space-size=128', path.join(packageFolder('react-native'), script), ...args);
}
