import type { Day } from '#days';
import type { Paise } from '#money';
import type { Act, Book, BookRule } from '../engine/kind';
import type { Entry } from '../entries';
import type { BrokerageReceipt } from './receipts';

import * as z from 'zod';

import { dayField, idField } from '#input';
import { Refusal } from '#messages';
import { subtractPaise, sumPaise } from '#money';
import { isKind } from '../engine/kind';
import { derivedId } from '../engine/records';
import { entryKind } from '../entries';
import { repeatableSchema } from '../versions';
import { brokerageReceiptKind, clearedBy } from './receipts';
import { restatedBrokerage } from './restated';

// An entry's `receivedOn` says that it was marked as paid in full. The money itself is in a receipt.

const MAX_MARKED_ENTRIES = 500;
const PAPER_LENGTH = 8;

/** Marks brokerage as received on a day, or with null as due again. */
export const receiptSchema = repeatableSchema.extend({
  entryIds: z.array(idField).min(1).max(MAX_MARKED_ENTRIES),
  receivedOn: dayField.nullable(),
});

async function receiptsFor(book: Book, entry: Entry): Promise<BrokerageReceipt[]> {
  const tied = await book.linked(brokerageReceiptKind, entry.id);
  return tied.filter(({ voided, partyId }) => !voided && partyId === entry.partyId);
}

async function unpaidOf(book: Book, entry: Entry): Promise<Paise> {
  return subtractPaise(entry.amount, sumPaise((await receiptsFor(book, entry)).map(clearedBy)));
}

async function receiveRest(book: Book, entry: Entry, date: Day): Promise<void> {
  const { partyId } = entry;
  const [id, amount] = [derivedId(book.changeId, entry.id), await unpaidOf(book, entry)];
  if (!partyId || amount <= 0 || (await book.get(brokerageReceiptKind, id))) return;
  // It is in no device's series, and must still read the same on all of them.
  const paper = id.slice(0, PAPER_LENGTH).toUpperCase();
  const { paymentMode, bankId } = entry;
  await book.put(
    brokerageReceiptKind,
    id,
    { partyId, date, amount, paymentMode, bankId, billIds: [entry.id] },
    { paper },
  );
}

export const markReceived: Act<Omit<z.infer<typeof receiptSchema>, 'changeId'>> = {
  name: 'markReceived',
  input: receiptSchema.omit({ changeId: true }),
  async run(book, { entryIds, receivedOn }) {
    for (const id of entryIds) {
      const entry = await book.get(entryKind, id);
      if (entry?.type !== 'brokerage') throw new Refusal('invalid', 'receipt_not_brokerage', { field: 'entryIds' });
      // A day that another phone has already set stands.
      if (!receivedOn === !entry.receivedOn) continue;

      await book.amend({ ...entry, receivedOn, hasReceipt: true });
      if (receivedOn) await receiveRest(book, entry, receivedOn);
      else
        for (const receipt of await receiptsFor(book, entry))
          await book.put(brokerageReceiptKind, receipt.id, receipt, { voided: true });
    }
  },
};

async function dropUnpaidMark(book: Book, id: string): Promise<void> {
  const entry = await book.get(entryKind, id);
  if (entry?.receivedOn && entry.hasReceipt && (await unpaidOf(book, entry)) > 0)
    await book.amend({ ...entry, receivedOn: null });
}

/**
 * A mark stored by 0.1.0 has no receipt, and gets one for its old amount when its entry changes.
 * A mark goes once its receipts no longer cover the entry.
 */
export const keepWhatWasReceived: BookRule = async (book, writes) => {
  for (const { entry, earlier } of restatedBrokerage(writes)) {
    if (earlier.receivedOn && !entry.hasReceipt) {
      await receiveRest(book, earlier, earlier.receivedOn);
      await book.amend({ ...((await book.get(entryKind, entry.id)) ?? entry), hasReceipt: true });
    }
    await dropUnpaidMark(book, entry.id);
  }
  for (const { earlier } of writes) {
    const tiedIds = earlier && isKind(brokerageReceiptKind, earlier) ? earlier.billIds : undefined;
    for (const id of tiedIds ?? []) await dropUnpaidMark(book, id);
  }
  return undefined;
};
