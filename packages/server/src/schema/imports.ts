import type { Doubt, FileReading, Findings, ImportAnswers, ImportReport } from '@tarazu/domain/imports';

import { boolean, date, index, integer, jsonb, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';

import { IMPORT_STATUSES } from '@tarazu/domain/imports';
import { users } from './accounts';
import { commodities, mandis } from './catalogue';
import { idColumn, instantColumn, paiseColumn, quantityColumn } from './columns';
import { priceBatches } from './prices';

/** One uploaded file, from its first question to its undo. */
export const priceImports = pgTable(
  'price_imports',
  {
    id: idColumn(),
    fileName: text().notNull(),
    hasFile: boolean().notNull().default(true),
    /** Whoever uploaded it, and then whoever saved it. Null for the command line. */
    authorId: uuid().references(() => users.id),
    createdAt: instantColumn().notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull().default('draft'),
    progress: real().notNull().default(0),
    priceBatchId: integer().references(() => priceBatches.id),
    answers: jsonb().$type<ImportAnswers>().notNull(),
    reading: jsonb().$type<FileReading>().notNull(),
    doubt: jsonb().$type<Doubt>(),
    report: jsonb().$type<ImportReport>(),
    /** Large, and dropped with the file. */
    findings: jsonb().$type<Findings>(),
  },
  (table) => [index('price_imports_newest').on(table.createdAt, table.id)],
);

/** The answers last given for files laid out one way. */
export const importLayouts = pgTable('import_layouts', {
  signature: text().primaryKey(),
  answers: jsonb().$type<ImportAnswers>().notNull(),
});

/** What staff chose for a name that the catalogue does not know. With no target, its rows are skipped. */
export const nameChoices = pgTable('name_choices', {
  key: text().primaryKey(),
  /** A commodity's or mandi's id, or a state's name. */
  target: text(),
  variety: text().notNull(),
});

/** Implausible rows of saved imports, until staff confirm or discard them. */
export const heldPrices = pgTable(
  'held_prices',
  {
    id: idColumn(),
    importId: uuid()
      .notNull()
      .references(() => priceImports.id),
    line: integer().notNull(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    mandiId: uuid()
      .notNull()
      .references(() => mandis.id),
    variety: text().notNull(),
    grade: text().notNull(),
    date: date().notNull(),
    minPrice: paiseColumn().notNull(),
    modalPrice: paiseColumn().notNull(),
    maxPrice: paiseColumn().notNull(),
    arrivalsTonnes: quantityColumn(),
    usualPrice: paiseColumn().notNull(),
    origin: uuid(),
  },
  (table) => [index('held_prices_import').on(table.importId), index('held_prices_date').on(table.date, table.id)],
);

/** A later import's newer word on a held row, which waits again if that import is undone. */
export const heldAnswers = pgTable(
  'held_answers',
  {
    heldId: uuid()
      .notNull()
      .references(() => heldPrices.id, { onDelete: 'cascade' }),
    importId: uuid()
      .notNull()
      .references(() => priceImports.id),
  },
  (table) => [primaryKey({ columns: [table.heldId, table.importId] })],
);
