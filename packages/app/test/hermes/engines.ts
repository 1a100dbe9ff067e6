import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundleWithMetro, compileToBytecode } from '../release/build';
import { OUTPUT, read, run } from '../release/tools';

export interface Outcome {
  name: string;
  budget: number;
  result: unknown;
  milliseconds: number;
}

/** The path of a Hermes command of React Native's own version. */
export const { HERMES } = process.env;

const ENTRY = 'test/hermes/entry.js';
const BUNDLE = path.join(OUTPUT, 'hermes/workloads.bundle');
const FONT_SCRIPT = path.join(OUTPUT, 'hermes/font.js');
const FONT = require.resolve('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');

/** A script prints either JSON or the stack of its error. */
export function parsePrinted<Printed>(printed: string): Printed {
  if (!/^[[{]/.test(printed)) throw new Error(printed || 'The script printed nothing');
  return JSON.parse(printed.split('\n')[0]!);
}

export async function runOnHermes<Printed>(bytecode: string): Promise<Printed> {
  return parsePrinted(await run(HERMES!, '-Xmicrotask-queue', bytecode));
}

/** For Hermes they are built as a release is. Node runs their source. */
export async function buildWorkloads(): Promise<Record<'onHermes' | 'onNode', () => Promise<Outcome[]>>> {
  await bundleWithMetro(ENTRY, 'android', BUNDLE);
  writeFileSync(FONT_SCRIPT, `globalThis.FONT_BASE64 = '${readFileSync(FONT, 'base64')}';\n`);
  writeFileSync(BUNDLE, read(FONT_SCRIPT) + read(BUNDLE));
  const bytecode = await compileToBytecode(BUNDLE);
  return {
    onHermes: () => runOnHermes(bytecode),
    onNode: async () => parsePrinted(await run(process.execPath, '--require', FONT_SCRIPT, '--import', 'tsx', ENTRY)),
  };
}
