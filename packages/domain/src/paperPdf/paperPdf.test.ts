import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { range } from 'es-toolkit';
import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '#format';
import { loadTexts } from '#languages';
import { drawPdf } from '.';
import { MM } from './blocks';
import { sampleSlip, SLIP } from './test/samples';

await Promise.all(LANGUAGES.map((language) => loadTexts(language, ['screens'])));

const readFont = (file) => readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));
const fonts = {
  main: readFont('noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf'),
  urdu: readFont('noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf'),
};
/** One misplaced vowel mark is over a hundred. */
const TOLERATED_PIXELS = 25;

const run = (program, words, input) => execFileSync(program, words, { input, stdio: 'pipe', maxBuffer: 1e8 });
const pictureOf = (pdf, dpi, ...more) => run('pdftoppm', ['-r', dpi, '-png', ...more, '-'], pdf);
const pagesOf = (pdf) =>
  String(run('pdftotext', ['-layout', '-', '-'], pdf))
    .split('\f')
    .slice(0, -1);

/** Each page's size, and the box of each word on it. */
function wordsOf(pdf) {
  const figures = (tag) => tag.match(/-?\d+\.\d+/g).map(Number);
  const pages = String(run('pdftotext', ['-bbox', '-', '-'], pdf))
    .split('<page')
    .slice(1);
  return pages.map((page) => ({ size: figures(page).slice(0, 2), words: page.match(/<word .*?>/g).map(figures) }));
}

const rowsOf = (count, name) => range(count).map((index) => ({ cells: [`${name} #${index}`, '1', '1', '₹1', '₹1'] }));

describe.each([
  ['a4', 210, 14],
  ['roll80', 80, 4],
  ['roll58', 58, 5],
])('on %s', (size, width, margin) => {
  const draw = (...papers) => drawPdf('Slips', papers, size, fonts);

  test('a slip is drawn as in its picture, which UPDATE_PICTURES=1 stores anew', async () => {
    const picture = pictureOf(await draw(sampleSlip('hi')), '120', '-gray');
    const file = new URL(`test/${size}.png`, import.meta.url);
    if (process.env.UPDATE_PICTURES) writeFileSync(file, picture);

    const [drawn, stored] = [picture, readFileSync(file)].map((png) => PNG.sync.read(png));
    const leniency = { threshold: 0.4, includeAA: true };
    expect(pixelmatch(drawn.data, stored.data, null, drawn.width, drawn.height, leniency)).toBeLessThan(
      TOLERATED_PIXELS,
    );
  });

  test('the UPI code scans in the black and white dots of a thermal printer', async () => {
    const pdf = await draw(sampleSlip('en', {}, { firmName: 'Ram & Sons' }));
    const scanned = run('zbarimg', ['--quiet', '--raw', '-'], pictureOf(pdf, '203', '-mono'));
    expect(String(scanned).trim()).toBe('upi://pay?pa=balaji.trading@sbi&pn=Ram%20%26%20Sons&cu=INR');
  });

  test('the longest names and largest figures stay within the margins', async () => {
    const [name, figure] = ['W'.repeat(120), '₹99,99,99,99,999.99'];
    const table = { ...SLIP.table, rows: [...rowsOf(40, name), { cells: [name, figure, figure, figure, figure] }] };
    const changes = { table, party: { label: 'Farmer', name }, notes: ['श्री'.repeat(250), 'a\n'.repeat(300)] };
    const pages = wordsOf(await draw(sampleSlip('en', changes, { firmName: name, bankName: name })));

    expect(pages.length).toBeGreaterThan(1);
    for (const {
      size: [pageWidth, height],
      words,
    } of pages) {
      expect(pageWidth / MM).toBeCloseTo(width);
      const edge = margin * MM - 0.5;
      expect(
        words.filter(([left, , right, bottom]) => left < edge || right > pageWidth - edge || bottom > height),
      ).toEqual([]);
    }
  });

  test('every row is printed once, in order, and each paper starts a page', async () => {
    const long = sampleSlip('en', { table: { ...SLIP.table, rows: rowsOf(150, 'Lot') } });
    const pages = pagesOf(await draw(long, sampleSlip('en', { number: 'NEXT' })));
    expect(pages.join().match(/#\d+/g)).toEqual(range(150).map((index) => `#${index}`));
    expect(pages.at(-1)).toMatch(/^[^#]*No. NEXT/);
  });
});

test('each A4 page of a long paper has the table’s head and its own number', async () => {
  const long = sampleSlip('en', { table: { ...SLIP.table, rows: rowsOf(80, 'Lot') } });
  const pages = pagesOf(await drawPdf('Slip', [long], 'a4', fonts));
  expect(pages.map((page) => page.match(/Qty|Page \d of \d/g).join())).toEqual(
    [1, 2, 3].map((page) => `Qty,Page ${page} of 3`),
  );
});

test('the A4 page that is signed has the total and the paper’s number, wherever the rows end', async () => {
  const papers = range(16, 32, 2).map((count) =>
    sampleSlip('en', { table: { ...SLIP.table, rows: rowsOf(count, 'Lot') } }),
  );
  const signed = pagesOf(await drawPdf('Slips', papers, 'a4', fonts)).filter((page) => page.includes('signature'));
  expect(signed).toEqual(papers.map(() => expect.stringContaining('2,26,600')));
  expect(signed).toEqual(papers.map(() => expect.stringContaining('B14/26-27')));
});

test('on a roll, a statement’s line shows its own amount, and the balance under it', async () => {
  const columns = [
    { title: 'What' },
    { title: 'Debit', figure: true },
    { title: 'Balance', figure: true, running: true },
  ];
  const rows = [{ cells: ['Opening', '', '₹5'] }, { cells: ['Sale', '₹2', '₹7'] }];
  const [page] = pagesOf(await drawPdf('Account', [sampleSlip('en', { table: { columns, rows } })], 'roll58', fonts));
  expect(page).toMatch(/Opening +₹5\s+Sale +₹2\s+Balance\s₹7/);
});

test('a Gujarati or Punjabi name is spelt in Devanagari, and an emoji is left out', async () => {
  const pictureFor = async (firmName) =>
    pictureOf(await drawPdf('Slip', [sampleSlip('hi', {}, { firmName, upiId: null })], 'roll80', fonts), '60');
  expect((await pictureFor('પટેલ 🙏 ਸਿੰਘ')).equals(await pictureFor('पटेल सिंघ'))).toBe(true);
});

test('an Urdu name is printed in its own letters, from right to left, with its figures the right way round', async () => {
  const pdf = await drawPdf('Slip', [sampleSlip('en', { notes: ['For محمد عمر ۱۲ سرور only'] })], 'a4', fonts);
  expect(String(run('pdffonts', ['-'], pdf))).toContain('NotoSansArabic');
  expect(
    pagesOf(pdf)
      .join()
      .replace(/\p{Cf}/gu, ''),
  ).toMatch(/For *سرور *12 *محمد عمر *only/);
});

test('no mistyped run of Hindi letters and marks stops a paper', async () => {
  const letters = [...range(0x900, 0x980), ...Array(30).fill(0x94d), 0x200c, 0x200d, 0x200d, ...Array(30).fill(0x20)];
  let seed = 1;
  const next = () => letters[(seed = (seed * 48271) % 2147483647) % letters.length];
  const notes = [String.fromCharCode(...range(2500).map(next)), 'The end'];
  expect(pagesOf(await drawPdf('Slip', [sampleSlip('hi', { notes })], 'a4', fonts)).join()).toContain('The end');
});
