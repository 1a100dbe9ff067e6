import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import { letterheadKind, setting } from '@tarazu/domain/books';

/** No bank has these codes, so a scanned sample pays nobody. */
const LETTERHEAD = {
  address: 'Shop 14, Sample Mandi Yard\nUjjain, Madhya Pradesh',
  licenceNumber: 'SAMPLE/0412',
  bankName: 'Sample Bank, Ujjain',
  bankAccount: '00001234567',
  ifsc: 'XXXX0001234',
  upiId: 'sample@invalid',
};

export const sampleLetterheads: SampleStep = async ({ users: { agent, broker } }) => {
  for (const user of [agent, broker]) {
    const steps = [setting(letterheadKind, undefined, LETTERHEAD)];
    await user.post('/ledger/sync', { changes: [{ id: randomUUID(), steps }] });
  }
};
