import type { Line, Party } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Paper, PaperRow } from '@tarazu/domain/papers';
import type { Words } from '#i18n';

import { partition } from 'es-toolkit';

import { balanceTotals, brokerageDueOn, isInRange, statementOf } from '@tarazu/domain/books';
import { absPaise } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { brokerageDueSum } from '../brokerage/words';
import { formatPaise, standingOf } from '../shared/words';
import { lineInWords } from '../views';
import { paperParty } from './paperParty';

/** Details of up to this many characters share their entry's line. */
const BRIEF = 20;

const CLOSING_LABELS = { toGet: 'payableBy', toGive: 'payableTo', settled: 'settled' } as const;

/** As of today: what is dated later is told at the foot, and not counted. */
export function statementPaper(words: Words, party: Party, ledger: Line[], range: DayRange, today: Day): Paper {
  const { t, format } = words;
  const [counted, postDated] = partition(
    ledger.filter(({ effect }) => effect !== 0),
    ({ date }) => date <= today,
  );
  const { broughtForward, lines, closing } = statementOf(party.openingBalance, counted, range);
  const { toGet: debits, toGive: credits } = balanceTotals(lines.map(({ effect }) => effect));

  const balanceCell = (balance: Paise): string => {
    const amount = formatPaise(absPaise(balance));
    return balance === 0 ? amount : t(`papers.statement.${balance > 0 ? 'debit' : 'credit'}Balance`, { amount });
  };
  const opening = t(range.from ? 'books.balance.broughtForward' : 'books.balance.opening');
  const rows = lines.map((line): PaperRow => {
    const { title, details } = lineInWords(words, line);
    const sides = line.effect > 0 ? [formatPaise(line.amount), ''] : ['', formatPaise(line.amount)];
    const [particulars, note] = details.length > BRIEF ? [title, details] : [joinFacts(title, details)];
    return { cells: [format.day(line.date), particulars, ...sides, balanceCell(line.balance)], note };
  });
  const period = format.period(range);
  const balance = {
    label: t(`papers.statement.${CLOSING_LABELS[standingOf(closing)]}`, { name: party.name }),
    amount: absPaise(closing),
  };
  const due = brokerageDueOn(range.to && range.to < today ? range.to : today, ledger);
  const brokerage = due === 0 ? undefined : brokerageDueSum(words, due);

  return {
    title: t('papers.statement.title'),
    date: today,
    party: paperParty(t('books.parties.title'), party),
    facts: period ? [[t('papers.statement.period'), period]] : [],
    table: {
      columns: [
        { title: t('common.date') },
        { title: t('papers.statement.particulars') },
        { title: t('papers.statement.debit'), figure: true },
        { title: t('papers.statement.credit'), figure: true },
        { title: t('books.balance.label'), figure: true, running: true },
      ],
      rows: broughtForward === 0 ? rows : [{ cells: ['', opening, '', '', balanceCell(broughtForward)] }, ...rows],
      totals:
        rows.length > 1 ? ['', t('papers.statement.total'), formatPaise(debits), formatPaise(credits), ''] : undefined,
    },
    total: closing === 0 && brokerage ? brokerage : balance,
    afterTotal: closing !== 0 && brokerage ? [brokerage] : [],
    notes: postDated
      .filter(({ date }) => isInRange(date, range))
      .map((line) =>
        t('papers.statement.postDated', {
          what: lineInWords(words, line).title,
          amount: formatPaise(line.amount),
          date: format.day(line.date),
        }),
      ),
  };
}
