import type { TableRow } from '@tarazu/domain/delimited';

import { refuseTooManyParties } from '@tarazu/domain/books';
import { tidyCell } from '@tarazu/domain/delimited';
import { readXmlTree } from '#platform/sheets';

/** Our heading for each tag of a ledger master, and of a line of a Group Summary or Trial Balance. */
const HEADINGS = new Map([
  ['NAME', 'Name'],
  ['DSPDISPNAME', 'Name'],
  ['PARENT', 'Group'],
  ['LEDGERMOBILE', 'Mobile'],
  ['LEDGERPHONE', 'Phone'],
  ['OPENINGBALANCE', 'Opening balance'],
  ['CLOSINGBALANCE', 'Closing balance'],
  ['DSPCLAMTA', 'Closing balance'],
  ['DSPCLDRAMTA', 'Closing debit'],
  ['DSPCLCRAMTA', 'Closing credit'],
]);
const MONEY_TAG = /BALANCE$|AMTA$/;

export function isTallyXml(opening: string): boolean {
  return /^\s*(<\?xml[^>]*>\s*)?<ENVELOPE[\s>]/.test(opening);
}

/** In Tally's XML a debit is always negative. */
function withSide(figure: string): string {
  if (!/\d$/.test(figure)) return figure;
  const amount = figure.replace(/^-/, '').replace(/(\.\d\d)0+$/, '$1');
  return `${amount} ${figure.startsWith('-') ? 'Dr' : 'Cr'}`;
}

/** A master is a LEDGER element. A report has no element for a line: its name comes first, and its figures follow. */
export async function readTallyXml(path: string): Promise<TableRow[]> {
  const ledgers: Map<string, string>[] = [];
  const open: string[] = [];

  function keep(tag: string, written: string): void {
    const [heading, ledger] = [HEADINGS.get(tag), ledgers.at(-1)];
    // A ledger's bills have names and balances of their own, a level further in.
    if (!heading || !ledger || ledger.get(heading) || (open.at(-1) !== 'LEDGER' && !tag.startsWith('DSP'))) return;
    const text = tidyCell(written.replace(/\p{Cc}/gu, ' '));
    ledger.set(heading, MONEY_TAG.test(tag) ? withSide(text) : text);
  }

  for await (const events of readXmlTree(path)) {
    for (const event of events) {
      if (event.type === 'close') open.pop();
      else keep(event.name, event.type === 'value' ? event.text : '');
      if (event.type !== 'open') continue;
      open.push(event.name);
      if (event.name === 'LEDGER' || event.name === 'DSPACCNAME') refuseTooManyParties(ledgers.push(new Map()));
    }
  }
  const headings = [...new Set(HEADINGS.values())].filter((heading) => ledgers.some((ledger) => ledger.has(heading)));
  const rows = ledgers.map((ledger) => headings.map((heading) => ledger.get(heading) ?? ''));
  return [headings, ...rows].map((cells, line) => ({ line, cells }));
}
