import type { Entry, Party, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';
import type { BrokerageLine, ShownLine } from '../store/reading';

import { compact } from 'es-toolkit';

import { balanceAfter, brokerageTotals, paperNumber, statementOf, unsettledDues } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatRupeeChange } from '@tarazu/domain/format';
import { absPaise, sumPaise, toRupees } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { entryFacts, factsAsText, saudaFacts } from '../shared/facts';
import { entryDetails, formatPaise, goodsInWords } from '../shared/words';
import { isOverdue } from '../store/reading';
import { lineInWords } from '../views';

/** Nobody reads a longer message. Earlier lines are summed up, and the CSV file has them all. */
const MAX_LINES = 100;

interface PartyLedger {
  party: Party;
  ledger: ShownLine[];
}

const paragraphs = (...parts: (string | false)[]): string => compact(parts).join('\n\n');

const listed = (line: string, details: string): string => compact([line, details]).join('\n   ');

export function statementText(
  words: Words,
  user: string,
  { party, ledger }: PartyLedger,
  range: DayRange,
  today: Day,
): string {
  const { t, format } = words;
  const owed = (balance: Paise): string =>
    balance === 0
      ? t('books.share.nothingPayable')
      : t('books.share.payable', { amount: formatPaise(absPaise(balance)), name: balance > 0 ? party.name : user });

  const counted = ledger.filter(({ effect, date }) => effect !== 0 && date <= today);
  const { broughtForward, lines, closing } = statementOf(party.openingBalance, counted, range);
  const before = lines.at(-MAX_LINES - 1)?.balance ?? broughtForward;
  const shown = lines.slice(-MAX_LINES).map((line) => {
    const { title, details } = lineInWords(words, line);
    return listed(`${format.day(line.date)}: ${title} ${formatRupeeChange(toRupees(line.effect))}`, details);
  });
  // The balance comes first, since a chat folds away the rest of a long message.
  return paragraphs(
    `${t('books.share.statementTitle', { party: party.name, user })}\n${format.period(range) || format.day(today)}`,
    `${t('books.balance.label')}: ${owed(closing)}`,
    before !== 0 && `${t('books.balance.broughtForward')}: ${owed(before)}`,
    shown.join('\n'),
  );
}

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

export function entryText(words: Words, user: string, parties: Overview['parties'], entry: Entry): string {
  return paragraphs(user, factsAsText(entryFacts(words, parties, { ...entry, tradeId: null })));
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
