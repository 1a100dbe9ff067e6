import type { Act, Kind, Line, Stored } from '@tarazu/domain/books';
import type { TextKey, Words } from '#i18n';
import type { Destination } from '#state';
import type { Overview } from '../store/pages';
import type { Fact } from './facts';

/** How a kind of record reads among those of other kinds: in a ledger, a history and "Needs attention". */
export interface KindView<Fields extends object = object, Content extends object = Fields> {
  kind: Kind<Fields, Content>;
  title: TextKey;
  /** It is given a record, or the fields of a change that has made none yet. */
  facts(words: Words, overview: Overview, value: Fields & { voided?: boolean }): Fact[];
  line?(words: Words, line: Line<Stored<Content>>): { title: string; details: string };
  screen?(record: Stored<Content>): Destination;
  /** Its form, for a kind that is shown on the plain `BookRecord` screen. */
  edit?(record: Stored<Content>): Destination;
  /** Where a refused change is corrected. */
  form?(changeId: string): Destination;
}

export interface ActView<Input extends object = object> {
  act: Act<Input>;
  title: TextKey;
  facts?(words: Words, overview: Overview, input: Input): Fact[];
}
