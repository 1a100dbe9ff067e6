// Runs every workload, on Hermes or on Node, and prints the results with their times.
import './globals';

import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { once } from 'es-toolkit';

import { LANGUAGES } from '@tarazu/domain/format';
import { loadTexts } from '@tarazu/domain/languages';
import { WORKLOADS } from './workloads';

const { print = console.log } = globalThis;
const font = once(() => fromBase64(globalThis.FONT_BASE64));

async function draw(papers, size) {
  globalThis.TextDecoder ??= TextDecoder;
  const { drawPdf } = await import('@tarazu/domain/paperPdf');
  return drawPdf('Slips', papers, size, { main: font() });
}

async function runAll() {
  for (const language of LANGUAGES) await loadTexts(language, ['shared', 'screens']);
  const outcomes = [];
  for (const { run, ...workload } of WORKLOADS) {
    const start = Date.now();
    const result = await run(draw);
    outcomes.push({ ...workload, result, milliseconds: Date.now() - start });
  }
  return outcomes;
}

runAll().then(
  (outcomes) => print(JSON.stringify(outcomes)),
  (error) => print(error.stack),
);
