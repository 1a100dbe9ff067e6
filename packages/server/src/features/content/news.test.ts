import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { newsPosts } from '#schema/content';
import { allPages } from '#test/people';
import { useServer } from '#test/useServer';

const server = useServer();
const post = { category: 'updates', language: 'en', title: 'Sowing is ahead', body: 'Wheat is **ahead**.' };

beforeEach(async () => void (await server.platform.db.delete(newsPosts)));

const allTitles = async (reader, query) => (await allPages(reader, `/news?${query}`)).map(({ title }) => title);

test("the reader's language comes first, then the newest, whatever the page size", async () => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  for (const [hour, title] of ['hi 1', 'en 2', 'hi 3', 'en 4', 'en 5'].entries()) {
    server.setTime(new Date(Date.now() + hour * 3_600_000));
    await analyst.post('/news', {
      ...post,
      title,
      language: title.slice(0, 2),
      category: hour < 2 ? 'policy' : 'updates',
    });
  }

  const farmer = await server.addUser({ language: 'hi' });
  for (const limit of [1, 2, 3, 30])
    expect(await allTitles(farmer, `limit=${limit}`)).toEqual(['hi 3', 'hi 1', 'en 5', 'en 4', 'en 2']);
  expect(await allTitles(farmer, 'limit=2&language=en')).toEqual(['en 5', 'en 4', 'en 2', 'hi 3', 'hi 1']);
  expect(await allTitles(analyst, 'limit=1&category=policy')).toEqual(['en 2', 'hi 1']);
});

test('an edit is marked, and an unpublished post is left to staff until it is published again', async () => {
  const [analyst, reader] = [await server.addUser({ staffRole: 'analyst' }), await server.addUser()];
  const { id, publishedAt } = await analyst.post('/news', post);
  expect(await analyst.patch(`/news/${id}`, post)).toMatchObject({ editedAt: null, summary: 'Wheat is ahead.' });

  expect(await analyst.patch(`/news/${id}`, { published: false })).toMatchObject({ editedAt: null });
  expect((await reader.get('/news')).items).toEqual([]);
  expect((await reader.request('GET', `/news/${id}`)).status).toBe(404);
  expect((await analyst.get('/staff/news')).items).toMatchObject([{ id, published: false }]);

  await analyst.patch(`/news/${id}`, { published: true, body: 'Wheat is *behind*.' });
  expect(await reader.get(`/news/${id}`)).toMatchObject({
    publishedAt,
    editedAt: expect.any(String),
    summary: 'Wheat is behind.',
  });
});

test('a post sent again after a lost reply is published once, with its latest words', async () => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const id = randomUUID();
  await Promise.all([analyst.post('/news', { ...post, id }), analyst.post('/news', { ...post, id })]);
  await analyst.post('/news', { ...post, id, title: 'Sowing is well ahead' });
  expect(await allTitles(analyst, '')).toEqual(['Sowing is well ahead']);
});

test.each([
  ['a trader', 'none', {}, { code: 'not_allowed' }],
  ['a blank title', 'analyst', { title: '  ' }, { code: 'value_required', field: 'title' }],
  ['an over-long body', 'analyst', { body: 'क'.repeat(20_001) }, { code: 'text_too_long', field: 'body' }],
])('%s is refused', async (_case, staffRole, fields, refusal) => {
  const user = await server.addUser({ staffRole });
  expect((await user.request('POST', '/news', { ...post, ...fields })).body).toMatchObject(refusal);
});

test('the second of two staff who edit one post is warned, and wipes out nothing unseen', async () => {
  const [first, second] = [
    await server.addUser({ staffRole: 'analyst' }),
    await server.addUser({ staffRole: 'admin' }),
  ];
  const { id } = await first.post('/news', post);
  const edit = (title, seenEditedAt) => ({ ...post, id, title, seenEditedAt });
  const { editedAt } = await first.post('/news', edit('First', null));
  await first.post('/news', edit('First', null));

  expect((await second.request('POST', '/news', edit('Second', null))).body.code).toBe('edited_meanwhile');
  expect((await second.get(`/news/${id}`)).title).toBe('First');
  expect((await second.post('/news', edit('Second', editedAt))).title).toBe('Second');
});
