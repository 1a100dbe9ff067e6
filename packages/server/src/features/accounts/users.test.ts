import { describe, expect, test } from 'vitest';

import { SESSION_ENDED_CLOSE_CODE } from '@tarazu/domain/live';
import { users } from '#schema/accounts';
import { itemsAt, signInWithCode } from '#test/people';
import { outcomeOf } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

describe('a profile', () => {
  const PROFILE = { name: ' नमूना किसान ', roleType: 'farmer', state: 'Rajasthan', district: 'Kota', language: 'hi' };

  test('is saved only whole, with a real place and the terms accepted', async () => {
    const user = await signInWithCode(server, 'new@example.com');
    const save = (change) => user.request('PATCH', '/me', change);
    expect((await save(PROFILE)).body).toMatchObject({ code: 'terms_needed', field: 'acceptTerms' });
    expect((await save({ name: 'Only a name', acceptTerms: true })).status).toBe(400);
    expect((await save({ ...PROFILE, state: 'Rajputana', acceptTerms: true })).body.field).toBe('state');
    expect((await save({ ...PROFILE, district: 'Indore', acceptTerms: true })).body.field).toBe('district');
    expect((await save({ ...PROFILE, acceptTerms: true })).body).toMatchObject({ ...PROFILE, name: 'नमूना किसान' });
    expect((await save({ roleType: 'trader' })).body).toMatchObject({ roleType: 'trader', district: 'Kota' });
  });

  test('cannot set a role, an organisation, a rating or a contact', async () => {
    const user = await server.addUser();
    const grabs = { staffRole: 'admin', orgId: user.id, orgRole: 'org_admin', ratingAvg: 5, contact: 'x@example.com' };
    expect(await user.patch('/me', { ...grabs, name: 'Renamed' })).toEqual({ ...user.user, name: 'Renamed' });
  });
});

describe('staff roles', () => {
  const setRole = (admin, { id }, staffRole) =>
    outcomeOf(admin.request('PUT', `/users/${id}/staff-role`, { staffRole }));
  async function onlyAdmins(count) {
    await server.platform.db.update(users).set({ staffRole: 'none' });
    return Promise.all(Array.from({ length: count }, () => server.addUser({ staffRole: 'admin' })));
  }

  test('take effect on the next request, and the last admin stays', async () => {
    const [admin] = await onlyAdmins(1);
    const heir = await server.addUser();
    await server.addUser({ staffRole: 'admin', hiddenAt: new Date() });
    expect(await setRole(admin, admin, 'analyst')).toBe('409 last_admin');
    expect(await setRole(admin, heir, 'admin')).toBe('200');
    expect(await setRole(heir, admin, 'none')).toBe('200');
    expect(await setRole(admin, admin, 'admin')).toBe('403 not_allowed');
  });

  test('of two admins who remove each other at once, one remains', async () => {
    for (let round = 0; round < 10; round++) {
      const [one, other] = await onlyAdmins(2);
      const outcomes = await Promise.all([setRole(one, other, 'none'), setRole(other, one, 'none')]);
      expect(outcomes.filter((outcome) => outcome === '200')).toHaveLength(1);
    }
  });

  test('an analyst can be appointed before signing up, and that never demotes an admin', async () => {
    const [admin] = await onlyAdmins(1);
    await admin.post('/analysts', { contact: '98765 00042' });
    expect((await signInWithCode(server, '+919876500042')).user).toMatchObject({ name: null, staffRole: 'analyst' });
    expect(await admin.post('/analysts', { contact: admin.user.contact })).toMatchObject({ staffRole: 'admin' });
  });
});

test('a user signs out their other devices, singly or all at once, and nobody else can', async () => {
  const signInOn = (agent) => signInWithCode(server, 'devices@example.com', { 'user-agent': agent });
  const laptop = await signInOn('Mozilla/5.0 (Windows NT 10.0)');
  const lostPhone = await signInOn('okhttp/4.12');
  const tablet = await signInOn('Mozilla/5.0 (iPad)');
  const socket = await lostPhone.socket();
  const statuses = () =>
    Promise.all([laptop, lostPhone, tablet].map(async (device) => (await device.request('GET', '/me')).status));

  const sessions = await itemsAt(laptop, '/me/sessions');
  expect(sessions.map(({ deviceName, current }) => `${deviceName} ${current}`)).toEqual([
    'Windows true',
    'iPhone false',
    'Android false',
  ]);
  await (await server.addUser()).delete(`/me/sessions/${sessions[2].id}`);
  expect(await statuses()).toEqual([200, 200, 200]);

  await laptop.delete(`/me/sessions/${sessions[2].id}`);
  expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE);
  expect(await statuses()).toEqual([200, 401, 200]);
  await laptop.delete('/me/sessions');
  expect(await statuses()).toEqual([200, 401, 401]);
});
