import type { Party, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';
import type { BrokerageLine, ShownLine } from '../store/reading';

import { compact } from 'es-toolkit';

import { balanceAfter, brokerageTotals, paperNumber, unsettledDues } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { sumPaise } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { factsAsText, saudaFacts } from '../shared/facts';
import { entryDetails, formatPaise, goodsInWords } from '../shared/words';
import { isOverdue } from '../store/reading';

/** Nobody reads a longer message. Earlier lines are summed up, and the CSV file has them all. */
const MAX_LINES = 100;

interface PartyLedger {
  party: Party;
  ledger: ShownLine[];
}

const paragraphs = (...parts: (string | false)[]): string => compact(parts).join('\n\n');

const listed = (line: string, details: string): string => compact([line, details]).join('\n   ');

export function reminderText({ t, format }: Words, user: string, { party, ledger }: PartyLedger, today: Day): string {
  const counted = ledger.filter(({ date }) => date <= today);
  const balance = balanceAfter(party.openingBalance, counted);
  const late = unsettledDues(balance, counted).filter(
    ({ line, dueDate }) => line.effect !== 0 && isOverdue(dueDate, today),
  );
  const sentences = [
    t('books.share.reminderText', { party: party.name, date: format.day(today), amount: formatPaise(balance) }),
    late[0] &&
      t('books.share.reminderOverdue', {
        amount: formatPaise(sumPaise(late.map(({ unpaid }) => unpaid))),
        date: format.day(late[0].dueDate),
      }),
    t('books.share.reminderClose'),
  ];
  return paragraphs(compact(sentences).join(' '), user);
}

/** Each side's note tells only its own brokerage. */
export function saudaNote(
  words: Words,
  user: string,
  parties: Overview['parties'],
  sauda: Sauda,
  side: SaudaSide,
): string {
  const { t } = words;
  return paragraphs(
    joinFacts(
      t('books.share.confirmation', { number: paperNumber(sauda) }),
      sauda.voided && t('books.share.cancelled'),
    ),
    factsAsText(saudaFacts(words, parties, sauda, [side])),
    `${t('books.share.broker')}: ${user}`,
  );
}

export function brokerageDetails(words: Words, { entry, sauda, otherParty }: BrokerageLine): string {
  return sauda
    ? joinFacts(`${localName(sauda.commodity, words.language)} ${goodsInWords(words, sauda)}`, otherParty?.name)
    : entryDetails(words, entry);
}

/** Takes the lines oldest first. */
export function brokerageText(
  words: Words,
  user: string,
  party: Party,
  lines: BrokerageLine[],
  range: DayRange,
): string {
  const { t, format } = words;
  const totalsOf = (some: BrokerageLine[]): string => {
    const { due, received } = brokerageTotals(
      party.id,
      some.map(({ entry }) => entry),
    );
    return factsAsText([
      [t('books.brokerage.received'), formatPaise(received)],
      [t('books.brokerage.due'), formatPaise(due)],
    ]);
  };
  const shown = lines.slice(-MAX_LINES).map((line) => {
    const { date, saudaNumber, saudaPaper, amount, receivedOn } = line.entry;
    const figure = `${formatPaise(amount)} (${t(receivedOn ? 'books.status.received' : 'books.status.due')})`;
    const sauda = saudaNumber && t('books.saudas.numbered', { number: saudaPaper ?? saudaNumber });
    return listed(`${format.day(date)}: ${figure}`, joinFacts(sauda, brokerageDetails(words, line)));
  });
  return paragraphs(
    compact([t('books.share.brokerageTitle', { party: party.name, user }), format.period(range)]).join('\n'),
    totalsOf(lines),
    lines.length > MAX_LINES && `${t('books.balance.broughtForward')}\n${totalsOf(lines.slice(0, -MAX_LINES))}`,
    shown.join('\n'),
  );
}
