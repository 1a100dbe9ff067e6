import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { bookPostings, books } from '#schema/books';
import { useServer } from '#test/useServer';
import { postBooksJob } from './postings';

const server = useServer();

test('the job posts only a book that is far behind, and again after the rules have changed', async () => {
  const { db } = server.platform;
  const [busy, quiet] = [await server.addUser(), await server.addUser()];
  for (const user of [busy, quiet])
    await user.post('/ledger', { id: randomUUID(), type: 'sale', partyName: 'Mill', amount: 500, date: '2026-05-01' });

  for (const behind of [{ revision: 5000 }, { postedRulebook: 'earlier' }]) {
    await db.delete(bookPostings);
    await db.update(books).set(behind).where(eq(books.id, busy.id));
    await postBooksJob.run(server.platform, {});
    expect(await db.selectDistinct({ id: bookPostings.bookId }).from(bookPostings)).toEqual([{ id: busy.id }]);
  }
});
