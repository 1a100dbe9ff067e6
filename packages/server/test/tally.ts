import { SaxesParser } from 'saxes';

interface Element {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: Element[];
}

/** saxes throws at anything that is not well-formed. */
function elementsOf(xml: string): Element[] {
  const [all, open]: [Element[], Element[]] = [[], []];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, text: '', children: [] };
    for (const list of [open.at(-1)?.children, open, all]) list?.push(element);
  });
  parser.on('text', (text) => open.slice(-1).forEach((element) => (element.text += text)));
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();
  return all;
}

const named = (elements: Element[], wanted: string) => elements.filter(({ name }) => name === wanted);
const textOf = ({ children }: Element, name: string) => named(children, name)[0]?.text ?? '';
const debitOf = (element: Element, name: string) => 0 - Number(textOf(element, name));

/** Money is in rupees, with debits positive. `balances` has each ledger that does not end at zero. */
export function readTally(xml: string) {
  const elements = elementsOf(xml);
  const ledgers = named(elements, 'LEDGER').map((ledger) => ({
    name: ledger.attributes.NAME ?? '',
    group: textOf(ledger, 'PARENT'),
    opening: debitOf(ledger, 'OPENINGBALANCE'),
  }));
  const vouchers = named(elements, 'VOUCHER').map((voucher) => ({
    id: voucher.attributes.REMOTEID,
    type: voucher.attributes.VCHTYPE,
    date: textOf(voucher, 'DATE'),
    narration: textOf(voucher, 'NARRATION'),
    cancelled: textOf(voucher, 'ISCANCELLED') === 'Yes',
    lines: named(voucher.children, 'ALLLEDGERENTRIES.LIST').map((line): [ledger: string, debit: number] => {
      const debit = debitOf(line, 'AMOUNT');
      if (textOf(line, 'ISDEEMEDPOSITIVE') !== (debit > 0 ? 'Yes' : 'No'))
        throw new Error('A side and its sign differ');
      return [textOf(line, 'LEDGERNAME'), debit];
    }),
  }));

  const paise = new Map(ledgers.map(({ name, opening }) => [name, Math.round(opening * 100)]));
  for (const { id, lines } of vouchers) {
    let net = 0;
    for (const [name, debit] of lines) {
      const before = paise.get(name);
      if (before === undefined) throw new Error(`There is no ledger "${name}"`);
      paise.set(name, before + Math.round(debit * 100));
      net += Math.round(debit * 100);
    }
    if (net !== 0) throw new Error(`Voucher ${id} does not balance`);
  }
  const balances = Object.fromEntries([...paise].flatMap(([name, sum]) => (sum === 0 ? [] : [[name, sum / 100]])));
  return { ledgers, vouchers, balances };
}
