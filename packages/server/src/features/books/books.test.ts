import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { acting, undoPartyImport } from '@tarazu/domain/books';
import { books } from '#schema/books';
import { addUsers, agreeDeal, commodityId, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { moveSaudasToCommodity, thinOutBooksOf } from '.';

describe.each(['postgres', 'embedded'])('the books on %s', (database) => {
  const server = useServer({ database });
  let me;
  beforeEach(async () => void (me = await server.addUser()));

  const entry = (fields) => ({
    id: randomUUID(),
    partyName: 'Ramesh',
    type: 'sale',
    amount: 100,
    date: '2026-05-01',
    ...fields,
  });
  const add = (fields) => me.post('/ledger', entry(fields));
  const addParty = (fields) => me.post('/ledger/parties', { id: randomUUID(), ...fields });
  const balances = async () => (await me.get('/ledger/parties')).items.map(({ name, balance }) => [name, balance]);
  const refusal = async (...request) => {
    const { status, body } = await me.request(...request);
    return `${status} ${body.code}`;
  };

  test('a balance follows the four types that move it, under any spelling of the name', async () => {
    await add({ amount: 275000 });
    await add({ type: 'payment_out', amount: 10000, partyName: ' RAMESH ' });
    await add({ type: 'purchase', amount: 50000, partyName: 'Ra mesh' });
    await add({ type: 'payment_in', amount: 200000 });
    await add({ type: 'brokerage', amount: 700 });
    await add({ type: 'expense', amount: 90 });
    expect(await add({ type: 'expense', partyName: undefined })).toMatchObject({ partyName: null, userId: me.id });
    expect(await balances()).toEqual([['Ramesh', 35000]]);
  });

  test('an id is good for one entry for ever, and only in my own books', async () => {
    const first = entry();
    const [saved, ...repeats] = await Promise.all([1, 2, 3].map(() => me.post('/ledger', first)));
    expect(repeats).toEqual([saved, saved]);
    await me.post(`/ledger/${first.id}/void`, { version: saved.version });
    expect(await me.post('/ledger', first)).toMatchObject({ voided: true });
    expect(await balances()).toEqual([['Ramesh', 0]]);
    expect(await refusal('POST', '/ledger/parties', { id: first.id, name: 'Gupta' })).toBe('409 books_id_taken');

    me = await server.addUser({ staffRole: 'admin' });
    expect(await refusal('PUT', `/ledger/${first.id}`, saved)).toBe('404 not_found');
    expect(await refusal('POST', '/ledger', entry({ partyName: null, partyId: saved.partyId }))).toBe(
      '400 party_unknown',
    );
    expect((await me.get(`/ledger/history/${first.id}`)).items).toEqual([]);
    expect(await me.post('/ledger', { ...first, amount: 7 })).toMatchObject({ amount: 7, number: 1 });
  });

  test('the trial balance names every account, sums to zero and stops at a day', async () => {
    await addParty({ name: 'Ramesh', openingBalance: 5 });
    const sale = await add({ amount: 90 });
    await add({ type: 'brokerage', amount: 7 });
    await add({ type: 'payment_in', amount: 40, date: '2026-05-02' });
    const rows = async (query = '') =>
      (await me.get(`/ledger/trial-balance${query}`)).items.map(
        ({ name, kind, balance }) => `${kind} ${name} ${balance}`,
      );
    expect(await rows('?to=2026-04-30')).toEqual(['party Ramesh 5', 'capital Opening balances -5']);

    await me.put(`/ledger/${sale.id}`, { ...sale, amount: 100 });
    expect(await rows()).toEqual([
      'party Ramesh 65',
      'money Not stated 40',
      'income Brokerage -7',
      'income Sales -100',
      'due Brokerage due from Ramesh 7',
      'capital Opening balances -5',
    ]);
  });

  test('lists are paged and filtered', async () => {
    const { partyId } = await add({ date: '2026-05-03', amount: 3 });
    await add({ amount: 1 });
    await add({ amount: 2, partyName: 'Gupta' });
    const amounts = async (query) => (await me.get(`/ledger?${query}`)).items.map(({ amount }) => amount);
    expect(await amounts(`cursor=${(await me.get('/ledger?limit=2')).nextCursor}`)).toEqual([1]);
    expect(await amounts(`partyId=${partyId}`)).toEqual([3, 1]);
    expect(await amounts('from=2026-05-01&to=2026-05-02')).toEqual([2, 1]);
    const { nextCursor } = await me.get('/ledger/parties?limit=1');
    expect(await me.get(`/ledger/parties?cursor=${nextCursor}`)).toMatchObject({
      items: [{ name: 'Ramesh' }],
      nextCursor: null,
    });
  });

  test('of two edits from one version one is refused, and earlier versions are kept', async () => {
    const saved = await add({ note: 'first' });
    const edits = [200, 300].map((amount) => ({ ...saved, amount, note: undefined, changeId: randomUUID() }));
    const replies = await Promise.all(edits.map((edit) => me.request('PUT', `/ledger/${saved.id}`, edit)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

    const winner = edits[replies.findIndex(({ status }) => status === 200)];
    await me.post(`/ledger/${saved.id}/void`, { version: winner.changeId });
    expect(await me.put(`/ledger/${saved.id}`, winner)).toMatchObject({
      amount: winner.amount,
      note: null,
      voided: true,
    });
    const history = (await me.get(`/ledger/history/${saved.id}`)).items;
    expect(history.map(({ record }) => record.amount)).toEqual([winner.amount, 100]);
  });

  test('two ids for one new name become one party, unless a namesake is meant', async () => {
    const [one, two] = [randomUUID(), randomUUID()];
    await Promise.all([add({ partyId: one }), add({ partyId: two, partyName: 'Ramesh' })]);
    const { id, version } = (await me.get('/ledger/parties')).items[0];
    await me.put(`/ledger/parties/${id}`, { version, name: 'Ramesh Patel', openingBalance: 5 });
    await Promise.all([add({ partyId: one }), add({ partyId: two })]);
    expect(await balances()).toEqual([['Ramesh Patel', 405]]);

    const second = { id: randomUUID(), name: 'ramesh patel', openingBalance: -9 };
    expect(await refusal('POST', '/ledger/parties', second)).toBe('409 party_name_taken');
    expect(await addParty({ ...second, namesake: true })).toMatchObject({ id: second.id, balance: -9 });
    expect(await refusal('POST', '/ledger', entry({ partyName: 'Ramesh Patel' }))).toBe('409 party_name_shared');
  });

  test('a merge joins the balances, and what was queued for either party still lands', async () => {
    const source = await addParty({ name: 'Ramesh', openingBalance: 0.1, phone: '9876543210' });
    const target = await addParty({ name: 'Rameshji', openingBalance: 0.2 });
    const saved = await add();
    expect(await me.post(`/ledger/parties/${source.id}/merge`, { intoId: target.id })).toMatchObject({
      id: target.id,
      balance: 100.3,
      phone: '9876543210',
    });
    await me.post(`/ledger/parties/${target.id}/merge`, { intoId: source.id });
    await me.put(`/ledger/${saved.id}`, { ...saved, amount: 150 });
    await add({ partyId: source.id });
    expect(await balances()).toEqual([['Rameshji', 250.3]]);
    expect(await refusal('PUT', `/ledger/parties/${target.id}`, target)).toBe('409 books_changed_elsewhere');
  });

  test('a list of parties is previewed, then added once', async () => {
    await add();
    const upload = (dryRun, text = 'Name,Balance\nramesh,5\nGupta,-800\nJain,1\nJAIN,2') => {
      const form = new FormData();
      form.set('file', new File([text], 'parties.csv'));
      form.set('dryRun', String(dryRun));
      return me.post('/ledger/parties/import', form);
    };
    const preview = await upload(true);
    expect(preview.skipped.map(({ line, code }) => `${line} ${code}`)).toEqual([
      '2 party_name_taken',
      '4 party_row_repeated',
      '5 party_row_repeated',
    ]);
    expect(await balances()).toHaveLength(1);
    expect(await upload(false)).toEqual({ ...preview, importId: expect.any(String) });
    expect((await upload(false)).added).toEqual([]);
    expect(await balances()).toEqual([
      ['Gupta', -800],
      ['Ramesh', 100],
    ]);
    await expect(upload(true, `Name,Balance\n${'A,1\n'.repeat(10_001)}`)).rejects.toThrow('parties_too_many');
  });

  test('a long list of parties is one import, which one batch of changes undoes', async () => {
    const form = new FormData();
    const lines = Array.from({ length: 800 }, (_, index) => `Buyer ${index},5 Dr`);
    form.set('file', new File([['Name,Balance', ...lines].join('\n')], 'parties.csv'));
    const { importId } = await me.post('/ledger/parties/import', form);
    const { rows } = await server.platform.engine.pool.query(
      `select json_agg(id) as "partyIds" from book_records where record ->> 'importId' = $1 group by (number - 1) / 100`,
      [importId],
    );
    expect(rows).toHaveLength(8);
    const changes = rows.map((part) => ({
      id: crypto.randomUUID(),
      steps: [acting(undoPartyImport, { importId, ...part })],
    }));
    expect((await me.post('/ledger/sync', { changes })).refusals).toEqual({});
    expect(await balances()).toEqual([]);
  });

  test('booking my own deal ties the party to the account, until that account is erased', async () => {
    const [buyer, stranger] = await addUsers(server, 2);
    const { id: tradeId } = await agreeDeal(me, buyer, await postTrade(me));
    for (const user of [me, buyer, stranger]) await user.post('/ledger', entry({ tradeId }));
    const { cursor, parties } = await me.get('/ledger/changes');
    expect(parties).toMatchObject([{ accountId: buyer.id }]);
    expect((await stranger.get('/ledger/parties')).items).toMatchObject([{ accountId: null }]);

    expect((await buyer.get('/me/data')).books.entries).toMatchObject([{ amount: 100, tradeId }]);
    while (await server.platform.transaction((tx) => thinOutBooksOf(tx, buyer.id)));
    expect((await buyer.get('/me/data')).books).toMatchObject({ parties: [], entries: [] });
    expect((await me.get(`/ledger/changes?cursor=${cursor}`)).parties).toMatchObject([{ accountId: null }]);
    expect(await balances()).toEqual([['Ramesh', 100]]);
  });

  describe('a sauda', () => {
    const sauda = async (fields) => ({
      id: randomUUID(),
      date: '2026-05-01',
      sellerName: 'Seller',
      buyerName: 'Buyer',
      commodityId: await commodityId(me, 'Chana'),
      quantity: 250,
      unit: 'quintal',
      pricePerUnit: 5800,
      sellerBrokerage: { basis: 'per_quintal', rate: 5 },
      buyerBrokerage: { basis: 'percent', rate: 0.25 },
      ...fields,
    });
    const booked = async () =>
      (await me.get('/ledger')).items.map(({ partyName, amount, receivedOn }) => [partyName, amount, receivedOn]);

    test('books both brokerages, and an edit or a void carries through', async () => {
      const input = await sauda();
      const [saved] = await Promise.all([me.post('/saudas', input), me.post('/saudas', input)]);
      expect(saved).toMatchObject({ number: 1, sellerBrokerageAmount: 1250, buyerBrokerageAmount: 3625 });
      expect(await booked()).toEqual([
        ['Buyer', 3625, null],
        ['Seller', 1250, null],
      ]);

      const entryIds = [(await me.get('/ledger')).items[1].id];
      await me.post('/ledger/receipts', { entryIds, receivedOn: '2026-05-09' });
      await me.post('/ledger/receipts', { entryIds, receivedOn: '2026-05-11' });
      expect(await refusal('POST', `/ledger/${entryIds[0]}/void`, saved)).toBe('409 entry_from_sauda');
      const edited = await me.put(`/saudas/${saved.id}`, {
        ...saved,
        bags: 500,
        buyerId: null,
        buyerName: 'Mill',
        buyerBrokerage: { basis: 'per_bag', rate: 2 },
      });
      expect(await booked()).toEqual([
        ['Mill', 1000, null],
        ['Seller', 1250, '2026-05-09'],
      ]);
      expect(await balances()).toEqual([
        ['Buyer', 0],
        ['Mill', 0],
        ['Seller', 0],
      ]);

      expect(await refusal('POST', `/saudas/${saved.id}/void`, saved)).toBe('409 books_changed_elsewhere');
      await me.post(`/saudas/${saved.id}/void`, edited);
      expect(await booked()).toEqual([]);
      expect((await me.get('/saudas')).items).toEqual([]);
    });

    test('keeps the number that a phone gave it, unless that is taken', async () => {
      const inputs = await Promise.all([41, 41, 41].map((number) => sauda({ number })));
      const saved = await Promise.all(inputs.map((input) => me.post('/saudas', input)));
      expect(saved.map(({ number }) => number).sort()).toEqual([41, 42, 43]);
    });

    test('follows its commodity through a merge, on phones too', async () => {
      const saved = await me.post('/saudas', await sauda());
      const [{ cursor }, turId] = await Promise.all([me.get('/ledger/changes'), commodityId(me, 'Tur')]);
      await server.platform.transaction((tx) => moveSaudasToCommodity(tx, saved.commodityId, turId));
      expect((await me.get(`/ledger/changes?cursor=${cursor}`)).saudas).toMatchObject([
        { version: saved.version, commodity: { name: 'Tur' } },
      ]);
    });

    test('that is refused leaves nothing behind', async () => {
      expect(await refusal('POST', '/saudas', await sauda({ buyerName: 'seller' }))).toBe('400 sauda_same_party');
      expect(await refusal('POST', '/saudas', await sauda({ unit: 'litre', sellerBrokerage: null }))).toBe(
        '400 unit_mismatch',
      );
      expect(await refusal('POST', '/saudas', await sauda({ commodityId: randomUUID() }))).toBe(
        '400 sauda_commodity_unknown',
      );
      expect(await balances()).toEqual([]);
    });
  });

  describe('sync', () => {
    const changes = (cursor = '') => me.get(`/ledger/changes?cursor=${cursor}`);

    test('sends only what changed, and tells my other devices', async () => {
      const [saved] = await Promise.all([add(), add()]);
      const { cursor } = await changes();
      expect(await changes(cursor)).toEqual({
        parties: [],
        entries: [],
        saudas: [],
        cursor,
        hasMore: false,
        restarted: false,
      });

      const socket = await me.socket();
      const { version } = await me.put(`/ledger/${saved.id}`, { ...saved, amount: 5 });
      expect(await socket.next('books.changed')).toMatchObject({ changeId: version });
      const purchase = [{ name: 'Commission', basis: 'percent', rate: 2, effect: 'deduct' }];
      await me.put('/ledger/charges', { ...(await me.get('/ledger/charges')), purchase });
      expect(await changes(cursor)).toMatchObject({ parties: [], entries: [{ amount: 5 }], charges: { purchase } });
    });

    test('misses nothing while eight writers add and edit', async () => {
      let writing = true;
      const writers = Promise.all(
        Array.from({ length: 8 }, async () => {
          for (let amount = 1; amount <= 6; amount++) {
            const saved = await add();
            await me.put(`/ledger/${saved.id}`, { ...saved, amount });
          }
        }),
      ).finally(() => (writing = false));

      const copy = new Map();
      let cursor;
      async function follow() {
        const reply = await changes(cursor);
        for (const { id, amount } of reply.entries) copy.set(id, amount);
        cursor = reply.cursor;
      }
      while (writing) await follow();
      await writers;
      await follow();
      expect(copy.size).toBe(48);
      expect(copy).toEqual(new Map((await me.get('/ledger?limit=200')).items.map(({ id, amount }) => [id, amount])));
    });

    test('starts again when the books are not the ones that the cursor came from', async () => {
      await add();
      const { cursor } = await changes();
      await server.platform.db.delete(books).where(eq(books.id, me.id));
      await Promise.all([add(), add()]);
      expect(await changes(cursor)).toMatchObject({ restarted: true, entries: [{}, {}] });
    });
  });
});
