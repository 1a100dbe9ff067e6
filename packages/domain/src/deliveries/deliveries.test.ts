import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assertHasHappened, assertTruckFits, fulfilmentOf, pendingQuantity, settleRemainder, valueOfTruck } from '.';

const date = '2026-03-25';
const contract = { quantity: 750, unit: 'quintal', pricePerUnit: 590_000, moisturePct: 10 };
const wet = { date, loadedQuantity: 250, receivedQuantity: 248.5, moisturePct: 11.5 };
const dry = { date, loadedQuantity: 250, moisturePct: 9 };

test('248.5 q received at 11.5% on a 10% basis is worth 14,44,157.75', () => {
  expect(valueOfTruck(contract, wet)).toEqual({
    finalQuantity: 248.5,
    goodsValue: 146_615_000,
    claims: [{ kind: 'moisture', percent: 1.5, amount: 2_199_225 }],
    deductions: 2_199_225,
    payable: 144_415_775,
    dueOn: null,
  });
});

test.each([
  ['being under the basis earns nothing', {}, dry, 147_500_000],
  ['with no basis there is no claim', { moisturePct: null }, wet, 146_615_000],
  ['the loaded weight can be final', { finalWeight: 'loaded' }, wet, 145_287_500],
  ['a basis of nought is a basis', { foreignMatterPct: 0 }, { ...dry, foreignMatterPct: 0.3 }, 147_057_500],
  ['typed deductions come off too', {}, { ...wet, deductions: [{ name: 'Bags', amount: 15_775 }] }, 144_400_000],
])('%s', (_, terms, truck, payable) => {
  expect(valueOfTruck({ ...contract, ...terms }, truck).payable).toBe(payable);
});

test('a truck falls due after the days of credit, or takes the cash discount', () => {
  const onCredit = { ...contract, creditDays: 10, cashDiscountPct: 2 };
  expect(valueOfTruck(onCredit, dry)).toMatchObject({ dueOn: '2026-04-04', payable: 147_500_000 });
  expect(valueOfTruck(onCredit, { ...dry, paidAtOnce: true })).toMatchObject({ dueOn: date, payable: 144_550_000 });
});

test.each([
  [610_000, 5_000_000],
  [580_000, -2_500_000],
  [null, 0],
])('settling the last 250 q at %s leaves the seller owing %s', (pricePerUnit, difference) => {
  const settlement = settleRemainder(contract, { date, pricePerUnit }, [wet, dry]);
  expect(fulfilmentOf(contract, [wet, dry], [settlement])).toEqual({
    loadedQuantity: 500,
    deliveredQuantity: 498.5,
    settledQuantity: 250,
    pendingQuantity: 0,
    goodsValue: 294_115_000,
    deductions: 2_199_225,
    difference,
    payable: 291_915_775 - difference,
  });
  expect(() => settleRemainder(contract, { date }, [wet, dry], [settlement])).toThrow('Nothing is pending');
});

test.each([
  [735, 0],
  [734.999, 15.001],
  [760, 0],
])('with a tolerance of 2%%, loading %s of 750 leaves %s pending', (loadedQuantity, pending) => {
  expect(pendingQuantity({ ...contract, tolerancePct: 2 }, [{ date, loadedQuantity }])).toBe(pending);
});

test.each([
  [{ loadedQuantity: 25_000 }, 'Only 250 is left'],
  [{ receivedQuantity: 2485 }, 'far more than was loaded'],
  [{ deductions: [{ name: 'Freight', amount: 147_500_001 }] }, 'more than the goods'],
])('a truck with %j is refused', (fault, message) => {
  expect(() => assertTruckFits(contract, { ...dry, ...fault }, [wet, dry])).toThrow(message);
});

test('the last truck may overshoot a little, but not be dated ahead', () => {
  expect(() => assertTruckFits(contract, { date, loadedQuantity: 262 }, [wet, dry])).not.toThrow();
  expect(() => assertHasHappened(dry, '2026-03-24')).toThrow('future');
});

test('the account is the sum of its trucks and its settlement, in any order, and every kilo is accounted for', () => {
  const weight = fc.integer({ min: 1, max: 60_000 }).map((thousandths) => thousandths / 1000);
  const moisturePct = fc.integer({ min: 0, max: 3000 }).map((hundredths) => hundredths / 100);
  const truck = fc.record({ date: fc.constant(date), loadedQuantity: weight, receivedQuantity: weight, moisturePct });
  const rate = fc.integer({ min: 1, max: 2_000_000 });

  const property = fc.property(fc.array(truck, { maxLength: 12 }), rate, rate, (trucks, pricePerUnit, settledAt) => {
    const terms = { ...contract, pricePerUnit };
    const settlement = settleRemainder(terms, { date, pricePerUnit: settledAt }, trucks);
    const account = fulfilmentOf(terms, trucks, [settlement]);
    expect(account.payable + account.difference).toBe(sumBy(trucks, (each) => valueOfTruck(terms, each).payable));
    expect(account.loadedQuantity + account.settledQuantity).toBeCloseTo(750, 6);
    expect(fulfilmentOf(terms, trucks.toReversed(), [settlement])).toEqual({ ...account, pendingQuantity: 0 });
  });
  fc.assert(property, { seed: 19 });
});
