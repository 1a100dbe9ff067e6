import { nameKey } from '@tarazu/domain/search';

export type Side = 'get' | 'give';

export const opposite = (side: Side): Side => (side === 'get' ? 'give' : 'get');

export const keysOf = (names: string): string[] => names.split(',').map(nameKey);

// In the user's own books a party who owes is a debtor, so Dr is "get" and Cr is "give".
const GET = keysOf(
  "you will get, you'll get, will get, to get, get, receivable, receivables, to receive, receive, to collect, debit, dr, d, " +
    'lena, lena hai, लेना, लेना है, लेने हैं, मिलेंगे, आपको मिलेंगे, नामे, नावे',
);
const GIVE = keysOf(
  "you will give, you'll give, will give, to give, give, payable, payables, to pay, pay, credit, cr, c, " +
    'dena, dena hai, jama, देना, देना है, देने हैं, आप देंगे, आपको देने हैं, जमा',
);

export function sideNamed(text: string): Side | undefined {
  const key = nameKey(text);
  if (GET.includes(key)) return 'get';
  return GIVE.includes(key) ? 'give' : undefined;
}

const WHO_OWES = /customer|debtor|buyer|client|receivable|ग्राहक|देनदार|ख़?रीदार/i;
const WHO_IS_OWED = /supplier|vendor|creditor|\bseller|payable|सप्लायर|लेनदार|विक्रेता|आपूर्तिकर्ता/i;

/** The side on which such parties usually stand, from a type, a group, a heading or a title. */
export function usualSideOf(text: string): Side | undefined {
  const [owes, isOwed] = [WHO_OWES.test(text), WHO_IS_OWED.test(text)];
  if (owes === isOwed) return undefined;
  return owes ? 'get' : 'give';
}

const isAmong = (names: string): ((text: string) => boolean) => {
  const keys = new Set(keysOf(names));
  return (text) => keys.has(nameKey(text));
};

export const isPartyGroup = isAmong(
  'sundry debtors, sundry creditors, debtors, creditors, customers, suppliers, vendors',
);

/** The groups of Tally and Busy whose ledgers are not people. */
export const isOtherGroup = isAmong(
  'bank accounts, bank od a/c, bank occ a/c, bank o/d account, cash-in-hand, capital account, reserves & surplus, ' +
    'current assets, current liabilities, duties & taxes, provisions, provisions/expenses payable, fixed assets, investments, ' +
    'stock-in-hand, sales accounts, purchase accounts, sale, purchase, direct expenses, indirect expenses, direct incomes, ' +
    'indirect incomes, expenses (direct/mfg.), expenses (indirect/admn.), income (direct/opr.), income (indirect), ' +
    'misc. expenses (asset), suspense a/c, suspense account, profit & loss, primary',
);

export const isOtherLedger = isAmong(
  'cash, sales, profit & loss a/c, opening stock, closing stock, difference in opening balances, diff. in opening balances',
);

export const isTotal = isAmong(
  'total, totals, grand total, sub total, group total, net total, net balance, total receivable, total payable, ' +
    'carried over, brought forward, totals c/o, totals b/d, कुल, योग, कुल योग',
);
