import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';

import { eq, lt } from 'drizzle-orm';

import { isPhoneNumber } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { translator } from '@tarazu/domain/languages';
import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { findUserByContact } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { SMS_LANGUAGES } from '#platform/sms';
import { invitations } from '#schema/organisations';
import { invitedAlert } from './alertKinds';

/** Each is a job of its own, so that retrying a failed mail does not repeat the alert. */
export const INVITATION_CHANNELS = ['alert', 'message'] as const;

type TextKey = Parameters<ReturnType<typeof translator>>[0];

// The reader's language is unknown, so messages carry several. They hold nothing that a user typed:
// anyone can found an organisation, and its name must not become a way to send text in the operator's name.
function wordings(key: TextKey, languages: Language[] = LANGUAGES): string[] {
  return languages.map(translator).map((t) => t(key, { days: INVITATION_DAYS }));
}

export async function sendInvitation(
  { mail, sms, settings }: Platform,
  to: string,
  mailText: TextKey = 'organisations.invitationMessage.mail',
): Promise<void> {
  if (!isPhoneNumber(to)) {
    const text = [...wordings(mailText), settings.PUBLIC_URL].join('\n\n');
    return mail?.send({ to, subject: wordings('organisations.invitationMessage.subject').join(' · '), text });
  }
  const text = `${wordings('organisations.invitationMessage.sms', SMS_LANGUAGES).join(' ')}: ${settings.PUBLIC_URL}`;
  const templateId = settings.SMS_DLT_TEMPLATE_ID_INVITATION;
  const carriersWouldDropIt = settings.SMS_DLT_ENTITY_ID && !templateId;
  if (!carriersWouldDropIt) await sms?.send({ to, text, templateId });
}

function raiseAlert(platform: Platform, contact: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const user = await findUserByContact(tx, contact);
    if (user && !user.orgId) await raiseAlerts(platform, tx, invitedAlert, [{ to: [user.id], params: null }]);
  });
}

export const deliverInvitationJob: Job<{ invitationId: string; channel: (typeof INVITATION_CHANNELS)[number] }> = {
  name: 'deliver-invitation',
  async run(platform, { invitationId, channel }) {
    const [invitation] = await platform.db.select().from(invitations).where(eq(invitations.id, invitationId));
    const deliver = channel === 'alert' ? raiseAlert : sendInvitation;
    if (invitation) await deliver(platform, invitation.contact);
  },
};

/** An expired invitation holds the contact of someone who may never have agreed to anything. */
export const pruneInvitationsJob: Job = {
  name: 'prune-invitations',
  schedule: '40 3 * * *',
  run: ({ db, now }) => db.delete(invitations).where(lt(invitations.expiresAt, now())),
};
