import { randomUUID } from 'node:crypto';

import { addBookMember } from '@tarazu/server/test/books';
import { readTally } from '@tarazu/server/test/tally';
import { expect, expectAccessible, test } from './support';
import { printPapers, waitForOfflinePapers } from './support/papers';
import { choose, tap, tapInSheet, tapToDownload } from './support/taps';

const payment = (date: string) => ({
  id: randomUUID(),
  partyName: 'Test Mill',
  type: 'payment_in',
  amount: 125000,
  date,
});

test('a receipt is printed on the letterhead with no network, the first time that one is asked for', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ roleType: 'commission_agent' });
  await user.post('/ledger', payment('2026-05-01'));
  const page = await open({ user, path: 'books?view=parties', serviceWorker: true });
  await waitForOfflinePapers(page);
  await page.context().setOffline(true);

  await tap(page, /^Test Mill/);
  await tap(page, /₹1,25,000/);
  await tap(page, 'Receipt');
  await choose(page, 'A4');
  await tap(page, 'Add your address and UPI code');
  await page.getByLabel('Firm’s name').fill('Balaji Traders');
  await page.getByLabel('UPI ID').fill('balaji');
  await tap(page, 'Save');
  await expect(page.getByText('A UPI ID looks like')).toBeVisible();
  await page.getByLabel('UPI ID').fill('balaji@sbi');
  await expect(page.getByRole('img', { name: 'UPI code of balaji@sbi' })).toBeVisible();
  await tap(page, 'Save');

  await tap(page, 'Receipt');
  const { name, text } = await printPapers(page);
  expect(name).toBe('Receipt Test Mill No. A1-26-27.pdf');
  expect(text).toMatch(/Balaji Traders[^]*₹1,25,000\s+One lakh twenty-five thousand rupees only[^]*balaji@sbi/);
  await expectAccessible(page);

  await choose(page, 'हिन्दी');
  await expect(page.getByTestId('message')).toContainText('एक लाख पच्चीस हज़ार रुपये मात्र');
});

test('a statement keeps its number until it says something else', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'trader' });
  await user.post('/ledger', payment('2026-05-01'));
  const page = await open({ user, path: 'books?view=parties' });
  await tap(page, /^Test Mill/);
  async function expectStatement(text: RegExp) {
    await tap(page, /^Statement$/);
    await expect(page.getByTestId('message')).toContainText(text);
    await tapInSheet(page, 'Close');
  }

  await expectStatement(/No\. 1\/\d\d-\d\d ·/);
  await expectStatement(/No\. 1\/\d\d-\d\d ·/);
  await user.post('/ledger', payment('2026-05-02'));
  await expect(page.getByTestId('balance')).toContainText('₹2,50,000');
  await expectStatement(/No\. 2\/\d\d-\d\d ·/);
});

test('a farmer’s browser keeps no PDF library', async ({ server, open }) => {
  const page = await open({ user: await server.addUser({ roleType: 'farmer' }), path: 'books', serviceWorker: true });
  const kept = await page.evaluate(async () => (await (await caches.open('assets')).keys()).map(({ url }) => url));
  expect(kept.join()).toContain('LetterheadScreen');
  expect(kept.join()).not.toMatch(/paperPdf|\.ttf/);
});

test('the accountant, who may only read, takes this year to Tally', async ({ server, open }) => {
  const [owner, reader] = [await server.addUser({ name: 'Balaji Traders' }), await server.addUser()];
  await owner.post('/ledger', payment(server.today()));
  await addBookMember(owner, reader, 'reader');
  const page = await open({ user: reader, path: 'books/all', size: 'laptop' });
  await tap(page, /^Balaji Traders/);
  await tap(page, 'For the accountant');

  const { balances } = readTally(await tapToDownload(page, 'Get the Tally file'));
  expect(balances).toEqual({ 'Test Mill': -125000, 'Not stated': 125000 });
  expect(await tapToDownload(page, 'Get the Excel file')).toContain('xl/workbook.xml');

  const reversed = `${server.url}/ledger/tally.xml?from=2026-05-02&to=2026-05-01`;
  await page.route('**/tally.xml*', (route) => route.continue({ url: reversed }));
  await tap(page, 'Get the Tally file');
  await expect(page.getByText('The end cannot be before the start')).toBeVisible();
});
