import { afterEach, describe, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { MAX_ORGANISATION_SIZE } from '@tarazu/domain/organisations';
import { invitations } from '#schema/organisations';
import { foundOrganisation, itemsAt } from '#test/people';
import { addUsers, agreeDeal, alertKinds, completeDeal, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { pruneInvitationsJob } from '.';

const server = useServer();
afterEach(() => server.setTime());

const invite = (admin, contact) => admin.post('/organisation/invitations', { contact });
const accept = (user, { id }) => outcomeOf(user.request('POST', `/invitations/${id}/accept`));
const setRole = (admin, { id }, orgRole) =>
  outcomeOf(admin.request('PUT', `/organisation/members/${id}/role`, { orgRole }));
const leave = (user, successor) =>
  outcomeOf(user.request('POST', '/organisation/leave', { successorId: successor?.id }));
const remove = (admin, { id }) => outcomeOf(admin.request('DELETE', `/organisation/members/${id}`));
const roleOf = async (user) => (await user.get('/me')).orgRole;

/** Its admin, then its members. */
async function organisationOf(size) {
  const [admin, ...members] = await addUsers(server, size);
  await foundOrganisation(admin, members);
  return [admin, ...members];
}

test('the founder becomes the admin of their one organisation, and its GST number is checked', async () => {
  const user = await server.addUser();
  const found = (gstNumber) => user.request('POST', '/organisation', { name: 'Test Feeds', gstNumber });
  expect((await found('27AAPFU0939F1ZW')).body).toMatchObject({ code: 'gst_number_mistyped', field: 'gstNumber' });

  const twice = await Promise.all([1, 2].map(() => outcomeOf(found('27aapfu0939f1zv'))));
  expect(twice.sort()).toEqual(['200', '409 already_in_organisation']);
  expect(await user.get('/organisation')).toMatchObject({
    gstNumber: '27AAPFU0939F1ZV',
    members: [{ id: user.id, orgRole: 'org_admin' }],
  });
  expect(await user.put('/organisation', { name: 'Renamed', gstNumber: '' })).toMatchObject({
    name: 'Renamed',
    gstNumber: null,
  });
});

describe('an invitation', () => {
  test('arrives by mail or SMS and as an alert, and joins nobody until it is accepted', async () => {
    const [admin] = await organisationOf(1);
    const known = await server.addUser({ contact: 'known@example.com' });
    await invite(admin, 'Known@Example.com');
    await invite(admin, '98765 00077');
    await expect
      .poll(() => server.inbox.messages.map(({ to }) => to))
      .toEqual(expect.arrayContaining(['known@example.com', '+919876500077']));
    await expect.poll(() => alertKinds(known)).toEqual(['org_invitation']);
    expect(await roleOf(known)).toBeNull();

    const newcomer = await server.addUser({ contact: '+919876500077' });
    const [received] = await itemsAt(newcomer, '/invitations');
    expect(received.name).toBe('Test Mills');
    expect(await accept(known, received)).toBe('404 invitation_gone');
    expect(await accept(newcomer, received)).toBe('200');
    expect(await roleOf(newcomer)).toBe('member');
    expect(await alertKinds(admin)).toEqual(['org_member_joined']);
  });

  test('looks the same to its sender whether the contact is unknown, taken, or has declined', async () => {
    const [admin] = await organisationOf(1);
    const [taken] = await organisationOf(1);
    const decliner = await server.addUser();
    const sent = [];
    for (const contact of ['nobody@example.com', taken.user.contact, decliner.user.contact]) {
      sent.push(await invite(admin, contact));
      expect(sent.at(-1)).toEqual({ id: expect.any(String), contact, expiresAt: expect.any(String) });
    }

    expect(await accept(taken, sent[1])).toBe('409 already_in_organisation');
    await decliner.post(`/invitations/${sent[2].id}/decline`);
    expect(await itemsAt(decliner, '/invitations')).toEqual([]);
    expect(new Set((await admin.get('/organisation')).invitations)).toEqual(new Set(sent));
  });

  test('can be revoked by its own organisation alone', async () => {
    const [[admin], [rival], user] = await Promise.all([organisationOf(1), organisationOf(1), server.addUser()]);
    const invitation = await invite(admin, user.user.contact);
    expect(await outcomeOf(rival.request('DELETE', `/organisation/invitations/${invitation.id}`))).toBe(
      '404 not_found',
    );
    await admin.delete(`/organisation/invitations/${invitation.id}`);
    expect(await accept(user, invitation)).toBe('404 invitation_gone');
  });

  test('lasts seven days, and is then erased', async () => {
    const [[admin], user] = await Promise.all([organisationOf(1), server.addUser()]);
    const invitation = await invite(admin, user.user.contact);
    server.setTime(daysAfter(new Date(), 6.9));
    await pruneInvitationsJob.run(server.platform, {});
    expect(await itemsAt(user, '/invitations')).toHaveLength(1);

    server.setTime(daysAfter(new Date(), 7.1));
    expect(await accept(user, invitation)).toBe('404 invitation_gone');
    await pruneInvitationsJob.run(server.platform, {});
    expect(await server.platform.db.$count(invitations)).toBe(0);
  });

  test('cannot be used to pester a contact, or to grow without end', async () => {
    const [admin] = await organisationOf(1);
    for (let time = 0; time < 3; time++) await invite(admin, 'pestered@example.com');
    await expect(invite(admin, 'pestered@example.com')).rejects.toThrow('429');

    const { id: orgId } = await admin.get('/organisation');
    const expiresAt = daysAfter(new Date(), 1);
    await server.platform.db.insert(invitations).values(
      Array.from({ length: MAX_ORGANISATION_SIZE - 2 }, (_, n) => ({
        orgId,
        contact: `${n}@example.com`,
        expiresAt,
      })),
    );
    await expect(invite(admin, 'one-more@example.com')).rejects.toThrow('organisation_full');
    await expect(invite(admin, '0@example.com')).resolves.toMatchObject({ contact: '0@example.com' });
  });
});

describe('the last org admin', () => {
  test('cannot leave, step down, be removed or be deleted, and is told what to do', async () => {
    const [admin] = await organisationOf(2);
    const { body } = await admin.request('POST', '/deletion-requests');
    expect(body.message).toMatch(/make another member an admin first, or dissolve/);
    const attempts = [
      await leave(admin),
      await leave(admin, admin),
      await setRole(admin, admin, 'member'),
      await remove(admin, admin),
    ];
    expect(new Set(attempts)).toEqual(new Set(['409 last_org_admin']));
    expect(await admin.get('/me')).toMatchObject({ orgRole: 'org_admin', hiddenAt: null });
  });

  test('hands over and leaves in one step, which a member cannot do', async () => {
    const [admin, successor, member] = await organisationOf(3);
    const trade = await postTrade(admin);
    expect(await leave(member, successor)).toBe('403 not_allowed');
    expect(await leave(admin, await server.addUser())).toBe('404 not_found');
    expect(await leave(admin, successor)).toBe('200');
    expect(await Promise.all([admin, successor, member].map(roleOf))).toEqual([null, 'org_admin', 'member']);
    expect(await successor.get(`/trades/${trade.id}`)).toMatchObject({ ownerId: successor.id });
  });

  test('can dissolve it, and members keep their trades', async () => {
    const [[admin, member], invited] = await Promise.all([organisationOf(2), server.addUser()]);
    const [trade, invitation] = [await postTrade(member), await invite(admin, invited.user.contact)];
    await admin.delete('/organisation');
    expect(await Promise.all([admin, member].map(roleOf))).toEqual([null, null]);
    expect(await alertKinds(member)).toContain('org_membership_ended');
    expect(await member.get(`/trades/${trade.id}`)).toMatchObject({ ownerId: member.id, status: 'open' });
    expect(await accept(invited, invitation)).toBe('404 invitation_gone');
  });

  test('is whoever is slower when two admins go at once', async () => {
    for (let round = 0; round < 6; round++) {
      const [one, other] = await organisationOf(2);
      await setRole(one, other, 'org_admin');
      const goes = round % 2 ? leave(other) : outcomeOf(other.request('POST', '/deletion-requests'));
      expect((await Promise.all([leave(one), goes])).sort()).toEqual(['200', '409 last_org_admin']);
    }
  });
});

test("an admin has no say over another organisation's members", async () => {
  const [[rival], [, member]] = await Promise.all([organisationOf(1), organisationOf(2)]);
  expect([await setRole(rival, member, 'org_admin'), await remove(rival, member)]).toEqual([
    '404 not_found',
    '404 not_found',
  ]);
  expect(await roleOf(member)).toBe('member');
});

test("a removed member's unfinished deals pass to the admin, their history stays, and their earlier trades stay theirs", async () => {
  const [admin, member, outsider] = await addUsers(server, 3);
  const personal = await postTrade(member);
  await foundOrganisation(admin, [member]);
  const completed = await completeDeal(member, outsider, await postTrade(member));
  const agreed = await agreeDeal(member, outsider, await postTrade(member));
  const open = await postTrade(member);
  const bid = await makeOffer(member, await postTrade(outsider));

  expect(await remove(admin, member)).toBe('200');
  const ownerOf = async ({ id }) => (await outsider.get(`/trades/${id}`)).ownerId;
  expect(await Promise.all([personal, completed, agreed, open].map(ownerOf))).toEqual([
    member.id,
    member.id,
    admin.id,
    admin.id,
  ]);
  expect((await member.request('GET', `/negotiations/${bid.negotiationId}`)).status).toBe(404);
  expect(await outcomeOf(admin.request('POST', `/negotiations/${bid.negotiationId}/withdraw`))).toBe('200');
  expect((await itemsAt(admin, '/organisation/deals')).map(({ tradeId }) => tradeId)).toEqual([
    open.id,
    agreed.id,
    completed.id,
  ]);
});

test('a member cannot be invited, and no earlier invitation brings back one who was removed', async () => {
  const [admin, member] = await organisationOf(2);
  const { orgId, contact } = await member.get('/me');
  expect(await outcomeOf(admin.request('POST', '/organisation/invitations', { contact }))).toBe('409 member_already');

  const [leftover] = await server.platform.db
    .insert(invitations)
    .values({ orgId, contact, expiresAt: daysAfter(new Date(), 1) })
    .returning();
  await remove(admin, member);
  expect(await accept(member, leftover)).toBe('404 invitation_gone');
});
