// These types name the columns that they leave out, so a new one does not compile until someone has decided about it.
import type { Paise, Rupees } from '@tarazu/domain/money';
import type { InferSelectModel as Row, Table } from 'drizzle-orm';

/** What erasure writes over a row that has to stay. */
export type Blanks<Of extends Table, Kept extends keyof Row<Of>> = Omit<Row<Of>, Kept>;

/** What a user's download holds of a row. A column that it gives under another name counts as left out. */
export type Exported<Of extends Table, LeftOut extends keyof Row<Of>> = {
  [Name in Exclude<keyof Row<Of>, LeftOut>]: Row<Of>[Name] extends Paise | null ? Rupees | null : unknown;
};

export type Unlisted<Of extends Table, Listed> = Exclude<keyof Row<Of>, Listed>;

/** Takes `Unlisted` columns, where there is no value to type as `Blanks` or `Exported`. */
export type NoneLeft<Names extends never> = Names;
