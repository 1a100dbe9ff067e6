import type { Page } from '@playwright/test';

import { addDays } from '@tarazu/domain/days';
import { answerRecord, deliverTruck, proposeSettlement } from '@tarazu/server/test/deals';
import { foundOrganisation, itemsAt } from '@tarazu/server/test/people';
import { agreeDeal, makeOffer, postTrade, samplePdf } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { tapInSheet } from './support/taps';

const screen = (page: Page) => page.getByRole('main');
const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await page.getByRole('textbox', { name }).fill(text);
}

async function confirmed(page: Page, name: string | RegExp, answer = name) {
  await tap(page, name);
  await tapInSheet(page, answer);
}

async function addToBooks(page: Page) {
  await confirmed(page, /^Add .*to books$/, 'Add to books');
  await expect(screen(page)).toContainText('In your books');
}

test("a mill fills 500 t from three sellers, and its position and both sides' books agree to the paisa", async ({
  open,
  server,
}) => {
  test.slow();
  const named = (name: string) => server.addUser({ name });
  const [head, buyer, sellerA, sellerB, sellerC] = await Promise.all([
    named('Head'),
    named('Mill'),
    named('Seller A'),
    named('Seller B'),
    named('Seller C'),
  ]);
  await foundOrganisation(head, [buyer]);
  const today = server.today();

  server.setTime(`${addDays(today, -5)}T11:00+05:30`);
  const listing = await postTrade(buyer, {
    ...{ side: 'buy', commodity: 'Maize', quantity: 500, unit: 'tonne', pricePerUnit: 22_000, inParts: true },
    ...{ moisturePct: 14, creditDays: 7, deliverBy: addDays(today, -1) },
  });
  const partA = await agreeDeal(buyer, sellerA, listing, { price: 22_033, quantity: 100 });
  const partB = await agreeDeal(buyer, sellerB, listing, { price: 22_200, quantity: 150 });
  const partC = await agreeDeal(buyer, sellerC, listing, { price: 21_900, quantity: 250 });
  server.setTime();

  const panel = await open({ user: head, path: 'corporate?tab=position', size: 'laptop' });
  const position = panel.getByRole('row', { name: /^Maize/ });
  await expect(position).toContainText('500 t500 t0 t500 t₹0');
  const mill = await open({ user: buyer, path: `trades/${partA.id}` });
  const seller = await open({ user: sellerA, path: `trades/${partA.id}` });

  await test.step('the first seller books the whole deal, then loads a truck and attaches its slip', async () => {
    await tap(seller, 'Add to books');
    await tap(seller, 'Save entry');
    await tap(seller, 'Deliver truck by truck');
    await fill(seller, { 'Vehicle number': 'TEST 1', Bags: '500', 'Loaded weight': '25' });
    await tap(seller, 'Send to confirm');
    const [chooser] = await Promise.all([seller.waitForEvent('filechooser'), tap(seller, 'Attach file')]);
    await chooser.setFiles({ name: 'slip.pdf', buffer: samplePdf(), mimeType: 'application/pdf' });
  });

  await test.step('the mill claims for moisture, and the seller disputes its weight', async () => {
    await tap(mill, 'Check truck');
    await expect(screen(mill)).toContainText('slip.pdf');
    await tap(mill, 'Enter weight');
    await fill(mill, { 'Received weight': '24.2', Moisture: '15.5' });
    await expectAccessible(mill);
    await tap(mill, 'Send to confirm');

    await tap(seller, 'Dispute');
    await fill(seller, { Reason: 'The slip says 24.85' });
    await tapInSheet(seller, 'Send dispute');
    await expect(screen(mill)).toContainText('The slip says 24.85');
    await tap(mill, 'Correct');
    await fill(mill, { 'Received weight': '24.85' });
    await tap(mill, 'Send to confirm');

    await expect(screen(seller)).toContainText('₹5,47,520.05Moisture, 1.5% off−₹8,212.80Payable₹5,39,307.25');
    await confirmed(seller, 'Confirm');
    await expect(screen(mill)).toContainText('Confirmed');
  });

  await test.step('two more trucks come, and the last 20 t are settled at ₹22,500', async () => {
    await deliverTruck(sellerA, buyer, partA, { date: today, loadedQuantity: 30, receivedQuantity: 29.91 });
    await deliverTruck(sellerA, buyer, partA, { date: today, loadedQuantity: 25 });
    for (const page of [mill, seller]) await tap(page, 'Back');
    await expect(screen(seller)).toContainText('Pending20 t');
    await tap(seller, 'Settle the rest');
    await fill(seller, { 'Settlement rate': '22,500' });
    await tapInSheet(seller, 'Send proposal');
    await expect(screen(mill)).toContainText('The seller owes ₹9,340');
    await confirmed(mill, 'Confirm');
    for (const page of [mill, seller]) {
      await expect(screen(page)).toContainText(/Completed.*The buyer pays₹17,39,799.28/);
      await addToBooks(page);
    }
  });

  await test.step('the third seller fails, and their part returns to the listing', async () => {
    await mill.goto(`trades/${partC.id}`);
    await tap(mill, 'Say they failed');
    await fill(mill, { 'What happened': 'No truck came' });
    await tapInSheet(mill, 'Send complaint');
    await confirmed(await open({ user: sellerC, path: `trades/${partC.id}` }), 'Admit');
    await expect(screen(mill)).toContainText('The seller failed this deal');
    await expect(mill.getByRole('img', { name: '0% of deals fulfilled' })).toBeVisible();
    await expect(position).toContainText('480 t230 t79.76 t150 t');
  });

  await test.step('the second seller takes that part too, and delivers both', async () => {
    const { negotiationId } = await makeOffer(sellerB, listing, { price: 22_400 });
    await tap(mill, 'Part of a larger trade');
    await tap(mill, /^Seller B.*Your turn/);
    await tap(mill, 'Accept');
    await expect(mill.getByRole('dialog')).toContainText(/Moisture14%.*Credit7 days/);
    await tapInSheet(mill, 'Agree deal');
    await expect(screen(mill)).toContainText('Agreed price₹22,400');

    const { trade: lastPart } = await sellerB.get(`/negotiations/${negotiationId}`);
    await deliverTruck(sellerB, buyer, lastPart, { loadedQuantity: 250, receivedQuantity: 249.5 });
    await deliverTruck(sellerB, buyer, partB, { loadedQuantity: 150 });
    for (const page of [mill, await open({ user: sellerB, path: `trades/${lastPart.id}` })]) {
      await addToBooks(page);
      await page.goto(`trades/${partB.id}`);
      await addToBooks(page);
    }
  });

  const balancesOf = async (user: typeof buyer) =>
    Object.fromEntries((await itemsAt(user, '/ledger/parties')).map(({ name, balance }) => [name, balance]));
  await expect(position).toContainText('480 t480 t479.26 t0 t₹1,06,58,599.28₹22,276.33/t');
  await expect.poll(() => balancesOf(buyer)).toEqual({ 'Seller A': -1_739_799.28, 'Seller B': -8_918_800 });
  await expect.poll(() => balancesOf(sellerA)).toEqual({ Mill: 1_739_799.28 });
  await expect.poll(() => balancesOf(sellerB)).toEqual({ Mill: 8_918_800 });
  expect(await itemsAt(sellerA, '/ledger')).toContainEqual(
    expect.objectContaining({ amount: 539_307.25, dueDate: addDays(today, 7) }),
  );
  expect(await itemsAt(sellerA, '/position')).toMatchObject([{ side: 'sell', payable: 1_739_799.28 }]);
  expect(await itemsAt(sellerB, '/position')).toMatchObject([{ side: 'sell', payable: 8_918_800 }]);
});

test('a booked deal that is wholly settled at its own rate asks to be voided', async ({ open, server }) => {
  const [seller, buyer] = [await server.addUser(), await server.addUser()];
  const deal = await agreeDeal(seller, buyer, await postTrade(seller), { price: 5500 });
  const page = await open({ user: buyer, path: `trades/${deal.id}` });
  await tap(page, 'Add to books');
  await tap(page, 'Save entry');
  await expect(screen(page)).toContainText('In your books');

  await answerRecord(buyer, 'confirm', await proposeSettlement(seller, deal, 5500));
  await tap(page, 'Void it in my books');
  await expect.poll(() => itemsAt(buyer, '/ledger/parties')).toMatchObject([{ balance: 0 }]);
});
