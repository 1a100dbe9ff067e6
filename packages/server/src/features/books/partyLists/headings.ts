import type { Side } from './words';

import { nameKey, nameWords } from '@tarazu/domain/search';
import { keysOf, sideNamed } from './words';

/** The better name comes first, since Zoho exports three. */
const NAMES = keysOf(
  'display name, party name, name of party, customer name, supplier name, vendor name, client name, farmer name, ' +
    'ledger name, name of ledger, account name, acc name, a/c name, name of account, party, customer, supplier, vendor, ' +
    'name, particulars, ledger, account, company name, contact name, पार्टी का नाम, ग्राहक का नाम, सप्लायर का नाम, ' +
    'किसान का नाम, खाते का नाम, पार्टी, नाम, ग्राहक, खाता, नाव',
);
const GROUPS = keysOf(
  'type, party type, contact type, account type, group, group name, party group, account group, parent group, parent, ' +
    'under, category, party category, प्रकार, समूह',
);
const SIDES = keysOf('dr/cr, cr/dr, d/c, debit/credit, get/give, balance type, opening balance type, लेना/देना, नामे/जमा');
const PHONE = /phone|mobile|^mob(no)?$|^tel(no)?$|whatsapp|^contact(no|number)?$|फोन|मोबाइल|मोबाईल/;
/** Columns whose figures are not money that is owed. */
const ASIDE = /\b(id|code|no|number|sr|sl|pin|pincode|zip|limit|days|period|terms|date|gstin)\b|क्रम|पिन/i;

/** Undefined for any other heading. */
export function nameRank(heading: string): number | undefined {
  const rank = NAMES.indexOf(nameKey(heading));
  return rank < 0 ? undefined : rank;
}

export const isGroupHeading = (heading: string): boolean => GROUPS.includes(nameKey(heading));
export const isSideHeading = (heading: string): boolean => SIDES.includes(nameKey(heading));
export const isPhoneHeading = (heading: string): boolean => PHONE.test(nameKey(heading));
export const isAsideHeading = (heading: string): boolean => ASIDE.test(heading);

/** How surely a column is what is owed today, least first. A bare Debit or Amount may be a period's turnover. */
export const STANDINGS = ['movement', 'opening', 'bare', 'balance', 'closing'] as const;
type Standing = (typeof STANDINGS)[number];

export interface MoneyHeading {
  standing: Standing;
  side: Side | undefined;
}

/** The first that a heading has decides. */
const STANDING_WORDS: [Standing, string[]][] = [
  ['opening', nameWords('opening op opn previous प्रारंभिक आरंभिक शुरुआती पिछला पुराना')],
  ['closing', nameWords('closing cl clo cls current net final अंतिम वर्तमान')],
  ['balance', nameWords('balance bal outstanding due dues pending baki baaki bakaya बाकी बकाया शेष बैलेंस')],
  ['movement', nameWords('transactions transaction total turnover कुल')],
  ['bare', nameWords('amount amt रकम राशि')],
];
const NEEDLESS_WORDS = new Set([
  ...nameWords('rs inr in rupees bcy रु रुपये'),
  ...STANDING_WORDS.flatMap(([, words]) => words),
]);
const AS_ON = /\bas (on|at|of)\b.*/i;
const LEDGER_SIDE = /^(debit|credit|dr|cr|jama|नामे|नावे|जमा)$/;

/** Only a heading whose every word is known counts, so "Credit Limit" does not. */
export function readMoneyHeading(heading: string): MoneyHeading | undefined {
  const words = nameWords(heading.replace(AS_ON, '').replace(/(?<=[a-z])(?=[A-Z])|(?=balance)/g, ' '));
  const rest = words.filter((word) => !NEEDLESS_WORDS.has(word)).join('');
  const side = rest.length > 1 ? sideNamed(rest) : undefined;
  const stated = STANDING_WORDS.find(([, known]) => words.some((word) => known.includes(word)))?.[0];
  if (!side) return stated && (!rest || isSideHeading(rest)) ? { standing: stated, side } : undefined;
  // "Receivable" is a balance by itself, and so is "Total receivable". "Current debit" is the period's.
  if (!LEDGER_SIDE.test(rest))
    return { standing: stated === 'opening' || stated === 'closing' ? stated : 'balance', side };
  return { standing: words.includes('current') ? 'movement' : (stated ?? 'bare'), side };
}

export function isKnownHeading(heading: string): boolean {
  return (
    nameRank(heading) !== undefined ||
    !!readMoneyHeading(heading) ||
    [isGroupHeading, isSideHeading, isPhoneHeading].some((test) => test(heading))
  );
}
