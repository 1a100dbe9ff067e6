import type { PartyListAnswers, PartyListReport } from '@tarazu/domain/partyLists';
import type { PickedFile } from '#platform/files';

import { mapValues, pickBy } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { MAX_PARTY_LIST_BYTES, partyListReportSchema } from '@tarazu/domain/partyLists';
import { upload } from '#api';

export interface PartyList {
  bookId: string;
  file: PickedFile;
  answers: PartyListAnswers;
}

async function send({ bookId, file, answers }: PartyList, dryRun: boolean): Promise<PartyListReport> {
  if (file.size > MAX_PARTY_LIST_BYTES) throw new Refusal('too_large', 'party_file_too_large');
  const fields = mapValues(pickBy({ ...answers, dryRun, propose: dryRun }, Boolean), String);
  return partyListReportSchema.parse(await upload({ path: `/ledger/parties/import?bookId=${bookId}`, file, fields }));
}

export const previewParties = (list: PartyList): Promise<PartyListReport> => send(list, true);
export const importParties = (list: PartyList): Promise<PartyListReport> => send(list, false);
