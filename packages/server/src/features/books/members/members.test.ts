import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { addBookMember } from '#test/books';
import { foundOrganisation, itemsAt } from '#test/people';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, munim, inBook;

beforeEach(async () => {
  server.setTime();
  [owner, munim] = [await server.addUser({ name: 'Owner' }), await server.addUser({ name: 'Munim' })];
  inBook = `?bookId=${owner.id}`;
  await addBookMember(owner, munim);
});

const entry = (more) => ({
  id: randomUUID(),
  partyName: 'Mill',
  type: 'sale',
  amount: 100,
  date: '2026-05-01',
  ...more,
});
const rolesOf = async (user) => (await itemsAt(user, '/books')).map(({ name, role }) => `${name} ${role}`);
const alertsOf = async (user) => (await itemsAt(user, '/alerts')).map(({ kind }) => kind);
async function outcome(user, ...request) {
  const { status, body } = await user.request(...request);
  return body.code ?? status;
}
async function erase(user, beforehand = async () => {}) {
  const [request, admin] = [await user.post('/deletion-requests'), await server.addUser({ staffRole: 'admin' })];
  await beforehand();
  await admin.post(`/deletion-requests/${request.id}/complete`);
}

test('a munim writes in the firm’s book under their own name, and their own book stays apart', async () => {
  const socket = await owner.socket();
  expect(await rolesOf(munim)).toEqual(['Munim owner', 'Owner munim']);
  const saved = await munim.post(`/ledger${inBook}`, entry());
  expect(await socket.next('books.changed')).toMatchObject({ bookId: owner.id });
  await owner.put(`/ledger/${saved.id}`, { ...saved, amount: 5 });

  expect(await itemsAt(munim, '/ledger')).toEqual([]);
  expect(await itemsAt(munim, `/ledger${inBook}`)).toMatchObject([{ authorId: owner.id, authorRole: 'owner' }]);
  expect(await itemsAt(owner, `/ledger/history/${saved.id}`)).toMatchObject([
    { record: { amount: 100, authorId: munim.id, authorRole: 'munim' } },
  ]);
});

test('only the owner invites, merges, names and hands over, and a reader changes nothing', async () => {
  const reader = await server.addUser();
  await addBookMember(owner, reader, 'reader');
  const [one, other] = [
    await owner.post('/ledger', entry()),
    await owner.post('/ledger', entry({ partyName: 'Shop' })),
  ];
  const book = `/books/${owner.id}`;
  for (const request of [
    ['POST', `${book}/members`, { contact: 'new@example.com', role: 'munim' }],
    ['PUT', `${book}/members/${reader.id}`, { role: 'munim' }],
    ['DELETE', `${book}/members/${reader.id}`],
    ['PATCH', book, { name: 'Mine' }],
    ['POST', `${book}/hand-over`, { userId: munim.id }],
    ['POST', `/ledger/parties/${one.partyId}/merge${inBook}`, { intoId: other.partyId }],
  ])
    expect.soft(await outcome(munim, ...request), request[1]).toBe('books_owner_only');

  expect(await outcome(reader, 'POST', `/ledger${inBook}`, entry())).toBe('books_read_only');
  expect(await itemsAt(reader, `/ledger/trial-balance${inBook}`)).toHaveLength(3);
  await owner.put(`${book}/members/${reader.id}`, { role: 'munim' });
  expect(await outcome(reader, 'POST', `/ledger${inBook}`, entry())).toBe(200);
  expect(await outcome(owner, 'DELETE', `${book}/members/${owner.id}`)).toBe('not_found');
});

test('no route that takes a book opens it to an admin, a colleague, an invited user or a removed member', async () => {
  const [admin, colleague, invited] = await Promise.all([{ staffRole: 'admin' }, {}, {}].map(server.addUser));
  await foundOrganisation(colleague, [owner]);
  await owner.post(`/books/${owner.id}/members`, { contact: invited.user.contact, role: 'munim' });
  await owner.delete(`/books/${owner.id}/members/${munim.id}`);
  expect(await alertsOf(munim)).toContain('book_membership_ended');
  expect((await itemsAt(owner, '/books'))[0].members[1]).toEqual({ id: munim.id, name: 'Munim', role: null });

  const { paths } = await server.visitor.get('/openapi.json');
  const ofBooks = Object.entries(paths).filter(([path]) => /^\/(ledger|lots|saudas)/.test(path));
  const takesBook = ({ parameters = [] }) => parameters.some(({ name }) => name === 'bookId');
  expect(ofBooks.filter(([, operations]) => !Object.values(operations).every(takesBook))).toEqual([]);
  const readable = ofBooks.filter(([, { get }]) => get).map(([path]) => path.replace(/\{\w+\}/g, randomUUID()));

  for (const user of [admin, colleague, invited, munim]) {
    for (const path of readable)
      expect
        .soft(await outcome(user, 'GET', `${path}${inBook}&from=2026-04-01&to=2026-05-01`), path)
        .toBe('book_unknown');
    expect(await outcome(user, 'POST', `/ledger/sync${inBook}`, { changes: [] })).toBe('book_unknown');
    expect(await outcome(user, 'POST', `/ledger${inBook}`, entry())).toBe('book_unknown');
  }
});

test('an invitation reaches its contact alone, once, until it is revoked, declined or a week old', async () => {
  const inviting = (contact) => ['POST', `/books/${owner.id}/members`, { contact, role: 'reader' }];
  const accepting = ({ body }) => ['POST', `/book-invitations/${body.id}/accept`];
  for (const { user } of [owner, munim])
    expect(await outcome(owner, ...inviting(user.contact))).toBe('book_member_already');

  let sent = await owner.request(...inviting('Accountant@example.com'));
  await expect
    .poll(() => server.inbox.messages.find(({ to }) => to === 'accountant@example.com')?.text)
    .toMatch(/books/);
  const accountant = await server.addUser({ contact: 'accountant@example.com' });
  expect(await itemsAt(accountant, '/book-invitations')).toMatchObject([{ ownerName: 'Owner', role: 'reader' }]);
  expect(await outcome(munim, ...accepting(sent))).toBe('invitation_gone');

  await owner.delete(`/books/${owner.id}/invitations/${sent.body.id}`);
  expect(await outcome(accountant, ...accepting(sent))).toBe('invitation_gone');

  sent = await owner.request(...inviting('accountant@example.com'));
  await expect.poll(() => alertsOf(accountant)).toContain('book_invitation');
  await accountant.post(`/book-invitations/${sent.body.id}/decline`);
  expect(await outcome(accountant, ...accepting(sent))).toBe('invitation_gone');
  expect(await itemsAt(munim, `/books/${owner.id}/invitations`)).toEqual([]);
  expect(await itemsAt(owner, `/books/${owner.id}/invitations`)).toEqual([sent.body]);

  sent = await owner.request(...inviting('accountant@example.com'));
  await accountant.put(`/blocks/${owner.id}`);
  expect(await itemsAt(accountant, '/book-invitations')).toEqual([]);
  server.setTime(daysAfter(server.platform.now(), 8));
  expect(await outcome(accountant, ...accepting(sent))).toBe('invitation_gone');
});

test('a deleted member’s entries stay, in every version, without an author', async () => {
  const saved = await munim.post(`/ledger${inBook}`, entry());
  await munim.put(`/ledger/${saved.id}${inBook}`, { ...saved, amount: 5 });
  const { cursor } = await owner.get('/ledger/changes');
  await erase(munim);

  expect((await owner.get(`/ledger/changes?cursor=${cursor}`)).entries).toMatchObject([{ amount: 5, authorId: null }]);
  const { books } = await owner.get('/me/data');
  expect(books.earlierVersions).toHaveLength(1);
  expect(JSON.stringify([books, await owner.get('/books')])).not.toMatch(new RegExp(`${munim.id}|Munim`));
});

test('an owner’s deletion is told to the members at once, and then takes the book', async () => {
  await owner.post('/ledger', entry());
  await erase(owner, async () => {
    expect(await alertsOf(munim)).toContain('book_closing');
    expect(await itemsAt(munim, '/books')).toMatchObject([{ closing: false }, { closing: true }]);
  });
  expect([await rolesOf(munim), await outcome(munim, 'GET', `/ledger${inBook}`)]).toEqual([
    ['Munim owner'],
    'book_unknown',
  ]);
});

test('a book that is handed over outlives its first owner, who meanwhile has a new one', async () => {
  await owner.post('/ledger', entry());
  await erase(owner, async () => {
    await owner.post(`/books/${owner.id}/hand-over`, { userId: munim.id, name: 'The firm' });
    expect([await rolesOf(owner), await itemsAt(owner, '/ledger')]).toEqual([['Owner owner', 'The firm munim'], []]);
    expect(await outcome(munim, 'POST', `/books/${owner.id}/hand-over`, { userId: owner.id })).toBe(
      'member_unavailable',
    );
  });
  expect(await rolesOf(munim)).toEqual(['Munim owner', 'The firm owner']);
  expect(await itemsAt(munim, `/ledger/parties${inBook}`)).toMatchObject([{ balance: 100, authorId: null }]);
  expect((await munim.get('/me/data')).books.takenOver).toMatchObject([{ name: 'The firm', entries: [{}] }]);
});
