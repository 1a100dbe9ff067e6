import type { PricedOffer } from '.';

import { describe, expect, test } from 'vitest';

import { dayInIndia } from '../days';
import { parseOrRefuse } from '../input';
import {
  acceptedTerms,
  assertDocumentSize,
  assertLive,
  assertUnlocked,
  assertValidity,
  completeOfferTerms,
  offerInputSchema,
  paymentTermsIn,
  remainingQuantity,
  standingOffer,
  statusOn,
  tradeInputSchema,
  voidsOffers,
} from '.';

const trade = {
  status: 'negotiating',
  side: 'sell',
  unit: 'quintal',
  quantity: 100,
  pricePerUnit: 560_000,
  paymentTerms: 'On delivery',
  validUntil: '2026-03-31',
  termsVersion: 1,
};

describe('validity', () => {
  test('on 10 March it may be 10 March to 8 June', () => {
    expect(() => assertValidity('2026-03-10', '2026-03-10')).not.toThrow();
    expect(() => assertValidity('2026-06-08', '2026-03-10')).not.toThrow();
    expect(() => assertValidity('2026-03-09', '2026-03-10')).toThrow('next 90 days');
    expect(() => assertValidity('2026-06-09', '2026-03-10')).toThrow('next 90 days');
  });

  test("a trade ends at India's midnight, and a deal never does", () => {
    const today = dayInIndia(new Date('2026-03-31T23:00:00Z'));
    expect(statusOn('2026-03-31', trade)).toBe('negotiating');
    expect(() => assertLive(trade, today)).toThrow('expired');
    expect(statusOn(today, { ...trade, status: 'agreed' })).toBe('agreed');
  });
});

describe('editing', () => {
  test.each([{ side: 'buy' }, { commodityId: 'another' }, { unit: 'kg' }])('%o locks at the first offer', (edit) => {
    expect(() => assertUnlocked({ ...trade, status: 'open' }, { ...trade, ...edit })).not.toThrow();
    expect(() => assertUnlocked(trade, { ...trade, ...edit })).toThrow('cannot change');
  });

  test.each([
    [{ pricePerUnit: 1 }, false],
    [{ validUntil: '2026-04-05' }, false],
    [{ paymentTerms: 'डिलीवरी पर' }, false],
    [{ paymentTerms: 'In advance' }, true],
    [{ quantity: 90 }, true],
    [{ moisturePct: 12 }, true],
    [{ district: 'Dewas' }, true],
  ])('%o voids standing offers: %s', (edit, voids) => {
    expect(voidsOffers(trade, { ...trade, ...edit })).toBe(voids);
  });
});

describe('offers', () => {
  test('stand until they lapse or their negotiation ends', () => {
    const latestOffer = { lapsed: false } as PricedOffer;
    expect(standingOffer({ status: 'active', latestOffer })).toBe(latestOffer);
    expect(standingOffer({ status: 'active', latestOffer: { ...latestOffer, lapsed: true } })).toBeNull();
    expect(standingOffer({ status: 'withdrawn', latestOffer })).toBeNull();
  });

  const previous = { price: 550_000, quantity: 30 };

  test('what an offer leaves out comes from the previous one, else from the trade', () => {
    expect(completeOfferTerms({ price: 1, quantity: null }, previous, trade)).toEqual({ price: 1, quantity: 30 });
    expect(completeOfferTerms({ price: null, quantity: 5 }, previous, trade)).toEqual({ price: 550_000, quantity: 5 });
    expect(completeOfferTerms({ price: null, quantity: 5 }, null, trade)).toEqual({ price: 560_000, quantity: 5 });
    expect(completeOfferTerms({ price: null, quantity: null }, previous, trade)).toBeNull();
  });

  test('an offer is for no more than the trade', () => {
    expect(() => completeOfferTerms({ price: 1, quantity: 100.001 }, null, trade)).toThrow('only 100');
  });

  test("only the other side's newest offer, made on today's terms, can be accepted", () => {
    const offer = { ...previous, position: 2, fromParty: 'counterparty', termsVersion: 1 };
    const thread = { status: 'active', latestOfferPosition: 2 };
    expect(acceptedTerms('owner', offer, thread, trade)).toEqual(previous);
    expect(() => acceptedTerms('counterparty', offer, thread, trade)).toThrow('other side');
    expect(() => acceptedTerms('owner', { ...offer, position: 1 }, thread, trade)).toThrow('newer offer');
    expect(() => acceptedTerms('owner', { ...offer, price: null }, thread, trade)).toThrow('not an offer');
    expect(() => acceptedTerms('owner', offer, { ...thread, status: 'withdrawn' }, trade)).toThrow('has ended');
    expect(() => acceptedTerms('owner', offer, thread, { termsVersion: 2 })).toThrow('made again');
  });

  test('what is left of a trade is exact', () => {
    expect(remainingQuantity(0.3, 0.1)).toBe(0.2);
  });
});

describe('input', () => {
  const essentials = { side: 'sell', commodityId: crypto.randomUUID(), quantity: 50, pricePerUnit: 5600 };

  test.each([
    [{ quantity: 0 }, 'more than 0'],
    [{ pricePerUnit: -1 }, 'more than 0'],
    [{ moisturePct: 100.5 }, 'between 0 and 100'],
    [{ foreignMatterPct: -1 }, 'between 0 and 100'],
  ])('%o is refused', (fault, message) => {
    expect(() => parseOrRefuse(tradeInputSchema, { ...essentials, ...fault })).toThrow(message);
  });

  test('a body cannot set a status or an organisation', () => {
    expect(tradeInputSchema.parse({ ...essentials, status: 'agreed', orgId: 'ours' })).toEqual(
      tradeInputSchema.parse(essentials),
    );
  });

  test('rupees are parsed to paise, and encoded back for a request', () => {
    const sent = { ...essentials, pricePerUnit: 5600.35, state: 'Madhya Pradesh', district: 'Indore' };
    const input = tradeInputSchema.parse(sent);
    expect(input.pricePerUnit).toBe(560_035);
    expect(tradeInputSchema.encode(input)).toEqual(sent);
  });

  test('an entry needs something in it', () => {
    expect(() => parseOrRefuse(offerInputSchema, { message: '  ' })).toThrow('Enter a price');
  });

  test('10 MB is 10,485,760 bytes', () => {
    expect(() => assertDocumentSize(10_485_760)).not.toThrow();
    expect(() => assertDocumentSize(10_485_761)).toThrow('larger than 10 MB');
  });

  test('the usual payment terms are translated, and others stay as written', () => {
    expect(paymentTermsIn('7 दिन में', 'en')).toBe('Within 7 days');
    expect(paymentTermsIn('Half now', 'hi')).toBe('Half now');
  });
});
