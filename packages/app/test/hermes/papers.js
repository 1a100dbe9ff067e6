// Run on Hermes by the papers' benchmark, which puts the font in FONT_BASE64. It prints its times in milliseconds.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { range } from 'es-toolkit';

import { formatRupees } from '@tarazu/domain/format';
import { loadTexts } from '@tarazu/domain/languages';
import { sampleSlip, SLIP } from '../../../domain/src/paperPdf/test/samples';

const { FONT_BASE64, HermesInternal, print } = globalThis;
// React Native provides this.
globalThis.queueMicrotask = HermesInternal.enqueueJob;

const rowOf = (index) => ({
  cells: [`Buyer ${index % 6}`, `${index}`, `${index}.5`, formatRupees(5000 + index), formatRupees(5111 * index)],
});
const slipOf = (rows) => sampleSlip('hi', { table: { ...SLIP.table, rows: rows.map(rowOf) } });

async function millisecondsOf(work) {
  const start = Date.now();
  await work();
  return Date.now() - start;
}

async function timePapers() {
  await loadTexts('hi', ['shared', 'screens']);
  let drawPdf, font;
  const draw = async (papers, size) => toBase64(await drawPdf('Slips', papers, size, font));
  return {
    firstSlip: await millisecondsOf(async () => {
      Object.assign(globalThis, { TextDecoder });
      [{ drawPdf }, font] = [await import('@tarazu/domain/paperPdf'), fromBase64(FONT_BASE64)];
      await draw([sampleSlip('hi')], 'roll58');
    }),
    day: await millisecondsOf(() =>
      draw(
        range(25).map((index) => slipOf([index])),
        'roll58',
      ),
    ),
    longPaper: await millisecondsOf(() => draw([slipOf(range(1000))], 'a4')),
    pdf: await draw([sampleSlip('hi')], 'a4'),
  };
}

timePapers().then(
  (times) => print(JSON.stringify(times)),
  (error) => print(error.stack),
);
