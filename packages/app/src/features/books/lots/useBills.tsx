import type { BuyerBill } from '@tarazu/domain/books';
import type { ReactNode } from 'react';

import { useState } from 'react';

import { adding, buyerBillKind } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { useAction } from '#ui';
import { useBooks, useOpenBooks, useRecord } from '../hooks';
import { PaperSheet } from '../papers/PaperSheet';
import { billPaper } from './papers';
import { readLotDay } from './reading';

type Wanted = Pick<BuyerBill, 'date'> & Partial<Pick<BuyerBill, 'buyerId'>>;

/** `show` opens one buyer's bill for a day, or everyone's, after numbering those that have never been shown. */
export function useBills(): { show: (wanted: Wanted) => void; sheet: ReactNode } {
  const t = useT();
  const record = useRecord();
  const { books } = useOpenBooks();
  const { overview, role } = useBooks();
  const [shown, setShown] = useState<BuyerBill[]>();

  async function read({ date, buyerId }: Wanted): Promise<BuyerBill[]> {
    const { bills } = await books.read((pages) => readLotDay(pages, date));
    return bills.filter((bill) => !buyerId || bill.buyerId === buyerId);
  }
  const issue = useAction({
    async run(wanted: Wanted) {
      const steps = (await read(wanted))
        .filter(({ numbers }) => numbers.length === 0)
        .map(({ buyerId, date, total }) => adding(buyerBillKind, newId(), { buyerId, date, amount: total }));
      if (role !== 'reader' && steps.length > 0) await record(steps);
      setShown(await read(wanted));
    },
  });

  return {
    show: (wanted) => void (issue.isPending || issue.mutate(wanted)),
    sheet: shown && (
      <PaperSheet
        title={t(shown.length === 1 ? 'lots.papers.bill' : 'lots.papers.bills')}
        describe={(words) => shown.map((bill) => billPaper(words, overview, bill))}
        onClose={() => setShown(undefined)}
      />
    ),
  };
}
