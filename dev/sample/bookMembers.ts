import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import { addBookMember } from '@tarazu/server/test/books';

export const sampleBookMembers: SampleStep = async ({ users: { agent, munim }, today }) => {
  await agent.patch(`/books/${agent.id}`, { name: 'Sample Arhat, Ujjain' });
  await addBookMember(agent, munim);
  await agent.post(`/books/${agent.id}/members`, { contact: 'accountant@tarazu.example', role: 'reader' });

  const entry = {
    id: randomUUID(),
    type: 'expense',
    date: today,
    amount: 180,
    note: 'Sample tea',
    paymentMode: 'cash',
  };
  const saved = await munim.post(`/ledger?bookId=${agent.id}`, entry);
  await agent.put(`/ledger/${saved.id}`, { ...saved, amount: 160 });
};
