// Mail or SMS for an urgent alert that no device has received. Its `cause` is the deal that it is about.
import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { AlertRow } from '#schema/alerts';

import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { groupBy, orderBy, uniqBy } from 'es-toolkit';

import { daysAfter } from '@tarazu/domain/days';
import { translator } from '@tarazu/domain/languages';
import { getUser, isActive } from '#features/accounts';
import { SMS_LANGUAGES } from '#platform/sms';
import { alerts } from '#schema/alerts';
import { toAlert } from './inbox';
import { getSettings } from './preferences';
import { isDaytime, minutesAfter } from './timing';

const MINUTES_BETWEEN_MESSAGES = 60;
const MINUTES_BETWEEN_TRIES = 5;
const DAYS_OF_TRYING = 1;
// Few enough to be sent before they fall due again, even if each send times out.
const BATCH_SIZE = 25;

type Outcome = 'sent' | 'dropped' | 'postponed';

async function sendMail(
  { mail, settings }: Platform,
  to: string,
  language: Language,
  missed: AlertRow[],
): Promise<Outcome> {
  const news = uniqBy(orderBy(missed, ['createdAt'], ['desc']), ({ link }) => link).map((row) =>
    toAlert(row, language),
  );
  const t = translator(language);
  const app = `${settings.PUBLIC_URL}/app`;
  const paragraphs = [
    t('fallback.mailOpening'),
    ...news.map(({ title, link }) => `${title}\n${app}${link}`),
    `${t('fallback.mailClosing')}\n${app}/alerts/settings`,
  ];
  await mail?.send({ to, subject: news[0]?.title ?? '', text: paragraphs.join('\n\n') });
  return 'sent';
}

async function sendSms({ sms, settings, now }: Platform, to: string): Promise<Outcome> {
  if (!isDaytime(now())) return 'postponed';
  const words = SMS_LANGUAGES.map((language) => translator(language)('fallback.sms'));
  await sms?.send({
    to,
    text: `${words.join(' ')}: ${settings.PUBLIC_URL}/app/alerts`,
    templateId: settings.SMS_DLT_TEMPLATE_ID_DEAL,
  });
  return 'sent';
}

/** `due` are one reader's alerts about one deal, and make one message. */
async function sendMessage(platform: Platform, due: AlertRow[]): Promise<Outcome> {
  const { db, now } = platform;
  const missed = due.filter(({ readAt, createdAt }) => !readAt && createdAt > daysAfter(now(), -DAYS_OF_TRYING));
  if (!missed[0]) return 'dropped';
  const { userId, cause } = missed[0];
  const reader = await getUser(db, userId);
  const { fallback, fallbackBy } = await getSettings(platform, userId);
  if (!reader.contact || !isActive(reader) || !fallback || !fallbackBy) return 'dropped';

  const sentLately = gt(alerts.fallbackSentAt, minutesAfter(now(), -MINUTES_BETWEEN_MESSAGES));
  if (await db.$count(alerts, and(eq(alerts.userId, userId), eq(alerts.cause, cause ?? ''), sentLately)))
    return 'postponed';
  return fallbackBy === 'sms'
    ? sendSms(platform, reader.contact)
    : sendMail(platform, reader.contact, reader.language, missed);
}

/** Puts them off first, so that no other process takes them, and a crash or a failure leads to another try. */
function takeDue({ db, now }: Platform, dueBy: Date): Promise<AlertRow[]> {
  const batch = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(lte(alerts.fallbackDueAt, dueBy))
    .orderBy(alerts.userId, alerts.cause)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return db
    .update(alerts)
    .set({ fallbackDueAt: minutesAfter(now(), MINUTES_BETWEEN_TRIES) })
    .where(inArray(alerts.id, batch))
    .returning();
}

async function fallBack(platform: Platform, due: AlertRow[]): Promise<void> {
  const outcome = await sendMessage(platform, due).catch((err: unknown) => {
    platform.log.warn({ err }, 'a missed alert could not be sent');
    return 'postponed';
  });
  if (outcome === 'postponed') return;
  const ids = due.map(({ id }) => id);
  await platform.db
    .update(alerts)
    .set({ fallbackDueAt: null, fallbackSentAt: outcome === 'sent' ? platform.now() : null })
    .where(inArray(alerts.id, ids));
}

export const sendFallbacksJob: Job = {
  name: 'send-alert-fallbacks',
  schedule: '* * * * *',
  async run(platform) {
    const startedAt = platform.now();
    let due;
    do {
      due = await takeDue(platform, startedAt);
      for (const group of Object.values(groupBy(due, ({ userId, cause }) => `${userId} ${cause}`)))
        await fallBack(platform, group);
    } while (due.length > 0);
  },
};
