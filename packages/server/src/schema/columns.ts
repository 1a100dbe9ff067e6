/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers each row's type from these builders. */
import type { Paise } from '@tarazu/domain/money';

import { bigint, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
export const paiseColumn = () => bigint({ mode: 'number' }).$type<Paise>();
export const quantityColumn = () => numeric({ precision: 15, scale: 3, mode: 'number' });
