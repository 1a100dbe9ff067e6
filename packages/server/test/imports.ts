import type { ApiClient, Json } from './client';

import { setTimeout } from 'node:timers/promises';

import { BUSY_STATUSES } from '@tarazu/domain/imports';

export const HEADER = 'State,District,Market,Commodity,Variety,Grade,Arrival_Date,Min Price,Max Price,Modal Price';

interface RowFields {
  state?: string;
  district?: string;
  mandi?: string;
  commodity?: string;
  variety?: string;
  grade?: string;
  date?: string;
  min?: number | string;
  max?: number | string;
  modal?: number;
}

/** A file in data.gov.in's layout. A row is wheat at Indore, with min and max at its modal, unless it says otherwise. */
export function priceFile(rows: RowFields[]): string {
  const lines = rows.map((row) => {
    const { state = 'Madhya Pradesh', district = 'Indore', mandi = 'Indore', commodity = 'Wheat' } = row;
    const { variety = 'Local', grade = 'FAQ', date = '25/04/2025', modal = 2300, min = modal, max = modal } = row;
    return [state, district, mandi, commodity, variety, grade, date, min, max, modal].join();
  });
  return [HEADER, ...lines, ''].join('\n');
}

export function fileForm(
  content: string | Uint8Array<ArrayBuffer>,
  fields: Record<string, unknown> = {},
  name = 'prices.csv',
): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  for (const [field, value] of Object.entries(fields)) form.set(field, String(value));
  return form;
}

/** Asks for a save or an undo, and gives the import once the job has done it. */
export async function finishImport(staff: ApiClient, id: string, step: 'save' | 'undo'): Promise<Json> {
  let record = await staff.post(`/imports/${id}/${step}`);
  while (BUSY_STATUSES.includes(record.status)) record = await setTimeout(20).then(() => staff.get(`/imports/${id}`));
  return record;
}
