import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { useServer } from '#test/useServer';
import { priceImports } from './imports';
import { LEVEL_SERIES, outlooks } from './outlooks';

const MIGRATION = new URL('../../migrations/0002_findings_in_paise.sql', import.meta.url);
const server = useServer();

test("an import's rows and an outlook's trial, stored in rupees by 0.1.0, read as they did", async () => {
  const { db, engine, now } = server.platform;
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const [{ id: commodityId }] = (await analyst.get('/commodities?q=wheat')).items;

  const price = { mandi: { name: 'Dewas', nameHi: null }, minPrice: 2200, modalPrice: 2300.07, maxPrice: 2400.5 };
  const params = { line: '9', min: '₹950', modal: '₹2,310.50', max: '₹1,25,000' };
  const listed = {
    added: [{ line: 2, price }],
    replaced: [],
    repeated: [{ line: 3, price, reason: { code: 'row_overruled', params } }],
    held: [{ line: 4, price, reason: { code: 'row_implausible', params: { usual: '₹43,600' } } }],
    rejected: [{ line: 5, text: 'Dewas, 0', reason: { code: 'row_modal_zero', params: { value: '' } } }],
  };
  const stored = { fileName: 'day.csv', createdAt: now(), answers: {}, reading: {}, findings: { listed } };
  const [{ id }] = await db.insert(priceImports).values(stored).returning();
  const trial = { forecasts: 37, inRange: 30, averageMiss: 101.07, lastPriceMiss: 120.5 };
  const figures = { basePrice: 230_000, low: 220_000, middle: 230_000, high: 240_000, direction: 'flat' };
  const subject = { commodityId, seriesId: LEVEL_SERIES, horizonDays: 7, baseDate: '2025-04-25' };
  await db.insert(outlooks).values({ ...subject, ...figures, modelled: true, trial });

  await engine.pool.query(await readFile(MIGRATION, 'utf8'));

  const rows = async (outcome) => (await analyst.get(`/imports/${id}/rows?outcome=${outcome}`)).items;
  expect(await rows('added')).toMatchObject([{ price, message: null }]);
  expect(await rows('replaced')).toEqual([]);
  expect(await rows('repeated')).toMatchObject([
    { price, message: 'Line 9 wins, with ₹950 – ₹1,25,000 and modal ₹2,310.50' },
  ]);
  expect(await rows('held')).toMatchObject([{ price, message: 'Very far from the usual ₹43,600' }]);
  expect(await rows('rejected')).toMatchObject([{ price: null, text: 'Dewas, 0', code: 'row_modal_zero' }]);
  expect(JSON.stringify(await db.select().from(priceImports))).not.toContain('₹');
  expect((await analyst.get(`/commodities/${commodityId}/outlooks`)).items).toMatchObject([{ trial }]);
});
