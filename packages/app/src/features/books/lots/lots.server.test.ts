import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { adding, AWAITING_RATE, editing, lotKind } from '@tarazu/domain/books';
import { openBooks, record } from '#test/booksPhone';
import { placeInIndex } from '../store/pages';
import { readAwaitingRate } from './reading';

test('a device finds the lots that await a rate, and stops looking where they have all been priced', async () => {
  const books = openBooks({ id: randomUUID(), url: '' });
  const crop = { commodityId: randomUUID(), commodity: { name: 'Chana', nameHi: 'चना' }, unit: 'quintal' };
  const weighed = { ...crop, date: '2026-05-01', farmerName: 'Farmer', sales: [{ quantity: 5 }], charges: [] };
  await record(books, [adding(lotKind, randomUUID(), weighed), adding(lotKind, randomUUID(), weighed)]);
  const [first, second] = await books.read(readAwaitingRate);
  const sold = { ...weighed, sales: [{ quantity: 5, pricePerUnit: 600_000, buyerName: 'Mill' }] };

  await record(books, editing(lotKind, first, sold));
  expect(await books.read(readAwaitingRate)).toMatchObject([{ id: second.id }]);
  await record(books, editing(lotKind, second, sold));
  const { page, key } = placeInIndex(AWAITING_RATE);
  expect((await books.read((pages) => pages.read(page)))[key]).toEqual([]);
});
