import { expect, test, vi } from 'vitest';

import { localName } from '@tarazu/domain/catalogue';
import { Refusal } from '@tarazu/domain/messages';
import { makeOffer, postTrade } from '@tarazu/server/test/trades';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { errorMessage } from '#api';
import { $language } from '#state';
import { createFormat, LANGUAGE_OPTIONS, loadLanguage, translate } from '.';

// The set-up files have already loaded the real registry.
vi.hoisted(() => vi.resetModules());

// This stands for the one line that registers a language. Nothing else in the app or the server knows of "zz".
vi.mock('../../../domain/src/languages/registry', async (registered) => {
  const { en, ...others } = await registered();
  return { en, ...others, zz: (await import('#test/pseudoLanguage')).pseudoLanguage(en) };
});

const server = serverForThisFile();
const asked = { 'accept-language': 'zz-IN,en;q=0.8' };

test('the screens offer a new language, and then speak it', async () => {
  expect(LANGUAGE_OPTIONS).toContainEqual({ value: 'zz', label: '«Pseudo»' });
  $language.set('zz');
  await loadLanguage();

  expect(translate('tabs.Prices')).toBe('«Prices»');
  expect(translate('time.hoursAgo', { count: 3 })).toBe('«3 hours ago»');
  expect(createFormat(translate, 'zz').day('2026-07-24')).toBe('24 «Jul» 2026');
  expect(localName({ name: 'Mustard', nameHi: 'सरसों' }, 'zz')).toBe('«Mustard»');
  expect(errorMessage(new Refusal('invalid', 'value_required'))).toBe('«Fill this in»');
});

test('the server refuses in it', async () => {
  const { body } = await server.visitor.request('GET', '/me', undefined, asked);
  expect(body).toEqual({ code: 'sign_in_needed', message: '«Sign in to continue»' });
});

test('the sign-in code is mailed in it', async () => {
  const contact = 'reader@example.com';
  await server.visitor.post('/auth/code', { contact }, asked);
  expect(server.inbox.messages[0].subject).toBe(`«${server.inbox.codeFor(contact)} is your Tarazu code»`);
});

test('the legal texts and the deletion page are in it', async () => {
  expect((await server.visitor.get('/legal?language=zz')).terms).toMatch(/^«Tarazu runs this service/);
  expect(String(await server.visitor.get('/delete-account'))).toContain('lang="zz">«Pseudo»</a>');
  expect(String(await server.visitor.get('/delete-account?language=zz'))).toContain(
    '<h1>«Delete your account and data»',
  );
});

test('a trade and its alert are in it, and an alert from before it existed stays in English', async () => {
  const owner = await server.addUser();
  await owner.patch('/me', { language: 'zz' });
  const trade = await postTrade(owner);
  expect(trade.paymentTerms).toBe('«On delivery»');

  // A name is never read as a placeholder or as a reference to another text.
  const name = '{{price}} $t(app.name) $&';
  await makeOffer(await server.addUser({ name }), trade);
  expect((await owner.get('/alerts')).items).toMatchObject([
    { title: '««Mustard»: offer of ₹5,500/«qtl»»', body: `«${name} offers ₹5,500/«qtl» for 50 «qtl»»` },
  ]);

  await server.platform.db.execute(`update alerts set wording = wording - 'zz'`);
  expect((await owner.get('/alerts')).items).toMatchObject([{ title: 'Mustard: offer of ₹5,500/qtl' }]);
});
