import type { BrokerageBillFields, Entry } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { Words } from '#i18n';
import type { Account, Overview } from '../store/pages';
import type { PartyBrokerage } from './reading';

import { paperNumber, sideOf } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { absPaise } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { balanceInWords, entryDetails, formatPaise } from '../shared/words';
import { partyOf } from '../store/reading';

/** "Brokerage due ₹500" */
export function brokerageDueInWords({ t }: Words, due: Paise): string {
  return t(due < 0 ? 'brokerage.advanceAmount' : 'brokerage.dueAmount', { amount: formatPaise(absPaise(due)) });
}

/** A party who owes only brokerage is not called settled. */
export function accountInWords(words: Words, { balance, brokerage: { due } }: Account): string {
  return balance === 0 && due !== 0 ? brokerageDueInWords(words, due) : balanceInWords(words, balance);
}

export function brokerageDueSum({ t }: Words, due: Paise): { label: string; amount: Paise } {
  return { label: t(due < 0 ? 'brokerage.inAdvance' : 'books.brokerage.due'), amount: absPaise(due) };
}

export function taxInWords({ t }: Words, { taxPct }: BrokerageBillFields): string {
  return t('brokerage.bill.tax', { percent: formatNumber(taxPct ?? 0) });
}

/** "Chana" and "Sauda no. 14 · Sold to Gupta Mills" */
export function earnedOn(
  words: Words,
  parties: Overview['parties'],
  { saudas }: PartyBrokerage,
  entry: Entry,
): { goods: string; details: string } {
  const { t, language } = words;
  const sauda = saudas[entry.saudaId ?? ''];
  if (!sauda) return { goods: t('books.brokerage.title'), details: entryDetails(words, entry) };
  const side = sideOf(sauda, entry);
  const other = partyOf(parties, side === 'seller' ? sauda.buyerId : sauda.sellerId);
  return {
    goods: localName(sauda.commodity, language),
    details: joinFacts(
      t('books.saudas.numbered', { number: paperNumber(sauda) }),
      other && t(`brokerage.bill.with.${side}`, { name: other.name }),
    ),
  };
}
