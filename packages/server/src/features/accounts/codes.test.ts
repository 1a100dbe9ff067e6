import { hash } from 'node:crypto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { addMinutes, daysAfter } from '@tarazu/domain/days';
import { sessions, signInCodes } from '#schema/accounts';
import { ApiClient } from '#test/client';
import { useServer } from '#test/useServer';

const DLT = { SMS_DLT_ENTITY_ID: '1101', SMS_DLT_TEMPLATE_ID: '1107', SMS_DLT_TEMPLATE_ID_HI: '1108' };
const wrong = (code) => (code === '000000' ? '000001' : '000000');

describe.each(['postgres', 'embedded'])('signing in with a code on %s', (database) => {
  const server = useServer({ database, environment: DLT });
  afterEach(() => server.setTime());

  const verify = (contact, code) => server.visitor.request('POST', '/auth/code/verify', { contact, code });
  async function askCode(contact, headers) {
    await server.visitor.post('/auth/code', { contact }, headers);
    return server.inbox.messages[0].text.match(/\d{6}/)[0];
  }

  test('codes that cannot be sent leave the first one working, and cost no try', async () => {
    const contact = 'patient@example.com';
    const code = await askCode(contact);
    const outage = vi.spyOn(server.platform.mail, 'send').mockRejectedValue(new Error('SMTP is down'));
    for (let asked = 0; asked < 6; asked++)
      expect((await server.visitor.request('POST', '/auth/code', { contact })).body.code).toBe('code_not_sent');
    outage.mockRestore();
    expect((await verify(contact, code)).status).toBe(200);
  });

  test('a mailed code works once, and only hashes are stored', async () => {
    const code = await askCode('Mill@Example.com');
    expect(server.inbox.messages[0]).toMatchObject({ to: 'mill@example.com', subject: `${code} is your Tarazu code` });
    expect(JSON.stringify(await server.platform.db.select().from(signInCodes))).not.toContain(code);

    const replies = await Promise.all([verify('mill@example.com', code), verify('mill@example.com', code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
    const { token } = replies.find(({ status }) => status === 200).body;
    expect(await new ApiClient(server.url, token).get('/me')).toMatchObject({ name: null, staffRole: 'none' });
    expect(JSON.stringify(await server.platform.db.select().from(sessions))).not.toContain(token);
  });

  test('spellings of a phone number are one account, and a Hindi SMS goes under its own template', async () => {
    const first = await verify('098765-43210', await askCode('98765 43210'));
    const second = await verify('+919876543210', await askCode('+91 98765 43210', { 'accept-language': 'hi' }));
    expect(second.body.user.id).toBe(first.body.user.id);
    expect(server.inbox.messages[0].sms).toMatchObject({
      to: '+919876543210',
      text: expect.stringContaining('तराज़ू'),
      coding: '2',
      'meta-data': '?smpp?dlt_entity_id=1101&dlt_template_id=1108',
    });
  });

  test('a code expires after ten minutes', async () => {
    const code = await askCode('late@example.com');
    server.setTime(addMinutes(new Date(), 10));
    expect(await verify('late@example.com', code)).toMatchObject({ status: 401, body: { code: 'code_expired' } });
  });

  test('five wrong tries lock the code, at once or across a resend, until ten minutes have passed', async () => {
    const contact = 'guess@example.com';
    const code = await askCode(contact);
    const guesses = await Promise.all(Array.from({ length: 8 }, () => verify(contact, wrong(code))));
    expect(guesses.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
    expect(await verify(contact, await askCode(contact))).toMatchObject({ status: 401, body: { code: 'code_locked' } });

    server.setTime(addMinutes(new Date(), 11));
    expect((await verify(contact, await askCode(contact))).status).toBe(200);
  });

  test('a sixth code in ten minutes is refused', async () => {
    for (let sent = 0; sent < 5; sent++) await askCode('9000000001');
    const reply = await server.visitor.request('POST', '/auth/code', { contact: '9000000001' });
    expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '600']);
  });

  test('a session lasts while it is used and expires when it is not', async () => {
    const user = await server.addUser();
    for (const [days, status] of [
      [170, 200],
      [340, 200],
      [521, 401],
    ]) {
      server.setTime(daysAfter(new Date(), days));
      expect((await user.request('GET', '/me')).status).toBe(status);
    }
  });

  test("a token's hash ends its session, and opens nothing", async () => {
    const [user, other] = [await server.addUser(), await server.addUser()];
    const tokenHash = hash('sha256', user.token);
    const statusFor = async (token) => (await new ApiClient(server.url, token).request('GET', '/me')).status;
    expect([await statusFor(user.token), await statusFor(tokenHash)]).toEqual([200, 401]);
    await server.visitor.post('/auth/revoke', { tokenHash });
    expect([await statusFor(user.token), await statusFor(other.token)]).toEqual([401, 200]);
  });

  test('signing out ends the session and closes its socket', async () => {
    const user = await server.addUser();
    const socket = await user.socket();
    await user.post('/auth/sign-out');
    expect(await socket.closed).toBe(4401);
    expect((await user.request('GET', '/me')).status).toBe(401);
    await expect(user.socket()).rejects.toThrow('401');
  });
});
