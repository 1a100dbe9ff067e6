import type { Posting } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { LedgerNamer } from './ledgerNames';
import type { Ledger, Period } from './period';
import type { Voucher } from './vouchers';

import { derivedId } from '@tarazu/domain/books';
import { toRupees } from '@tarazu/domain/money';
import { xmlText } from '#platform/sheets';

// The shape of Tally's own exports, which put ledgers and vouchers in one file under "All Masters".
const OPENING =
  '<ENVELOPE><HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER><BODY><IMPORTDATA>' +
  '<REQUESTDESC><REPORTNAME>All Masters</REPORTNAME></REQUESTDESC><REQUESTDATA>\n';
const CLOSING = '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\n';
const VIEW = 'Accounting Voucher View';

const message = (content: string): string => `<TALLYMESSAGE xmlns:UDF="TallyUDF">${content}</TALLYMESSAGE>\n`;

/** An element for each value that is not blank. */
function elements(values: Record<string, string | null | undefined>): string {
  let xml = '';
  for (const name in values) xml += values[name] ? `<${name}>${xmlText(values[name])}</${name}>` : '';
  return xml;
}

/** Tally writes a debit as negative. */
const tallyAmount = (debit: Paise): string => (-toRupees(debit)).toFixed(2);
const yesOrNo = (isSo: boolean): string => (isSo ? 'Yes' : 'No');
const isParty = ({ account }: Posting): boolean => /^(party|due):[\da-f-]{36}$/.test(account);

function ledgerXml({ name, group, opening, party }: Ledger): string {
  const address = [...(party?.address?.split('\n') ?? []), party?.village]
    .map((ADDRESS) => elements({ ADDRESS }))
    .join('');
  const content = [
    `<NAME.LIST>${elements({ NAME: name })}</NAME.LIST>`,
    address && `<ADDRESS.LIST>${address}</ADDRESS.LIST>`,
    elements({
      PARENT: group,
      PARTYGSTIN: party?.gstin,
      LEDGERMOBILE: party?.phone,
      OPENINGBALANCE: tallyAmount(opening),
    }),
  ];
  return message(`<LEDGER NAME="${xmlText(name)}" ACTION="Create">${content.join('')}</LEDGER>`);
}

function lineXml(line: Posting, nameOf: LedgerNamer): string {
  const content = elements({
    LEDGERNAME: nameOf(line.account),
    ISDEEMEDPOSITIVE: yesOrNo(line.amount > 0),
    ISPARTYLEDGER: yesOrNo(isParty(line)),
    AMOUNT: tallyAmount(line.amount),
  });
  return `<ALLLEDGERENTRIES.LIST>${content}</ALLLEDGERENTRIES.LIST>`;
}

/** Tally replaces the voucher that has this id, if it has one. A voucher with no lines cancels it. */
function voucherXml(bookId: string, voucher: Voucher, nameOf: LedgerNamer): string {
  const { type, lines } = voucher;
  const id = derivedId(bookId, voucher.key);
  const isCancelled = lines.length === 0;
  const party = lines.find(isParty);
  const head = elements({
    DATE: voucher.date.replaceAll('-', ''),
    GUID: id,
    NARRATION: voucher.narration,
    VOUCHERTYPENAME: type,
    VOUCHERNUMBER: voucher.number,
    REFERENCE: voucher.billNumber,
    PARTYLEDGERNAME: party && nameOf(party.account),
    PERSISTEDVIEW: VIEW,
    ISINVOICE: 'No',
    ISCANCELLED: yesOrNo(isCancelled),
  });
  const attributes = `REMOTEID="${id}" VCHTYPE="${type}" ACTION="${isCancelled ? 'Cancel' : 'Create'}" OBJVIEW="${VIEW}"`;
  return message(`<VOUCHER ${attributes}>${head}${lines.map((line) => lineXml(line, nameOf)).join('')}</VOUCHER>`);
}

export async function* tallyXml(
  bookId: string,
  { ledgers, vouchers, nameOf }: Period,
  withdrawn: AsyncIterable<Voucher[]>,
): AsyncGenerator<string> {
  yield OPENING + ledgers.map(ledgerXml).join('');
  for await (const page of vouchers) yield page.map((voucher) => voucherXml(bookId, voucher, nameOf)).join('');
  for await (const page of withdrawn)
    yield page.map((voucher) => voucherXml(bookId, { ...voucher, lines: [] }, nameOf)).join('');
  yield CLOSING;
}
