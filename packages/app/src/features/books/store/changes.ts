import type {
  BookChanges,
  Entry,
  EntryFields,
  Party,
  PartyFields,
  Sauda,
  SaudaFields,
  SavedCharges,
  UsualCharges,
} from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';

type SaudaBetweenParties = SaudaFields & Pick<Sauda, 'sellerId' | 'buyerId'>;

/** What the user did. `base` is the record as they saw it then. */
export type Act =
  | { kind: 'addEntry'; fields: EntryFields }
  | { kind: 'editEntry'; base: Entry; fields: EntryFields }
  | { kind: 'voidEntry'; base: Entry }
  | { kind: 'markReceived'; partyId: string; entryIds: string[]; receivedOn: Day | null }
  | { kind: 'addParty'; fields: PartyFields; namesake: boolean }
  | { kind: 'editParty'; base: Party; fields: PartyFields }
  | { kind: 'mergeParty'; base: Party; intoId: string }
  | { kind: 'addSauda'; fields: SaudaBetweenParties; number: number; commodity: Sauda['commodity'] }
  | { kind: 'editSauda'; base: Sauda; fields: SaudaBetweenParties; commodity: Sauda['commodity'] }
  | { kind: 'voidSauda'; base: Sauda }
  | { kind: 'saveCharges'; base: SavedCharges; fields: UsualCharges };

/** The id is made on the phone. It is also the id of a record that the change adds, and the version of what it writes. */
export type BookChange = Act & { id: string };
export type ChangeOf<Kind extends BookChange['kind']> = Extract<BookChange, { kind: Kind }>;

interface ServerRefusal {
  code: string;
  message: string;
}

export interface QueuedChange {
  /** Its place in the queue. */
  position: number;
  change: BookChange;
  /** With this it needs attention, and is not sent again until the user says so. */
  refusal?: ServerRefusal;
}

/** Both calls reject when the answer is unknown or may yet change, which only means "try again". */
export interface BooksServer {
  send(change: BookChange): Promise<ServerRefusal | undefined>;
  changesAfter(cursor: string | undefined): Promise<BookChanges>;
}
