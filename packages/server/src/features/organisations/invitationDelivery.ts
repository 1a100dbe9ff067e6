import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';

import { eq, lt } from 'drizzle-orm';

import { isPhoneNumber } from '@tarazu/domain/accounts';
import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { findUserByContact } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { invitations } from '#schema/organisations';
import { invitedAlert } from './alertKinds';

/** Each is a job of its own, so that retrying a failed mail does not repeat the alert. */
export const INVITATION_CHANNELS = ['alert', 'message'] as const;

// The reader's language is unknown, so messages carry both. They hold nothing that a user typed:
// anyone can found an organisation, and its name must not become a way to send text in the operator's name.
const MAIL_SUBJECT = 'An invitation on Tarazu · तराज़ू पर न्योता';

function mailText(url: string): string {
  return [
    `An organisation has invited you to trade with its team on Tarazu. To see which, sign in with this e-mail address within ${INVITATION_DAYS} days and open Profile.`,
    `एक संस्था ने आपको तराज़ू पर अपनी टीम में जुड़ने का न्योता भेजा है। देखने के लिए ${INVITATION_DAYS} दिन के अंदर इसी ईमेल से साइन इन करें और प्रोफ़ाइल खोलें।`,
    url,
  ].join('\n\n');
}

// Operators register this sentence as a DLT template, so changing it stops their SMS.
function smsText(url: string): string {
  return `तराज़ू पर आपके लिए न्योता है। You have an invitation on Tarazu: ${url}`;
}

async function sendMessage({ mail, sms, settings }: Platform, to: string): Promise<void> {
  if (!isPhoneNumber(to)) return mail?.send({ to, subject: MAIL_SUBJECT, text: mailText(settings.PUBLIC_URL) });
  const templateId = settings.SMS_DLT_TEMPLATE_ID_INVITATION;
  const carriersWouldDropIt = settings.SMS_DLT_ENTITY_ID && !templateId;
  if (!carriersWouldDropIt) await sms?.send({ to, text: smsText(settings.PUBLIC_URL), templateId });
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
    const deliver = channel === 'alert' ? raiseAlert : sendMessage;
    if (invitation) await deliver(platform, invitation.contact);
  },
};

/** An expired invitation holds the contact of someone who may never have agreed to anything. */
export const pruneInvitationsJob: Job = {
  name: 'prune-invitations',
  schedule: '40 3 * * *',
  run: ({ db, now }) => db.delete(invitations).where(lt(invitations.expiresAt, now())),
};
