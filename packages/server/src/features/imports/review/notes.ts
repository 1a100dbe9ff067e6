import type { ColumnRole, ImportAnswers, TableLayout } from '@tarazu/domain/imports';
import type { Catalogue } from '#features/catalogue';
import type { OnNote } from '../table/dataRows';

import { SEVERAL_STATES } from '@tarazu/domain/imports';
import { recogniseState } from '#features/catalogue';
import { findDayText } from '../cells/days';
import { findMeasure, findPriceUnitText, QUINTAL } from '../cells/measures';
import { mandisInTitle } from '../messages/titles';
import { FileRefusal } from '../reasons';

const LABEL = /^[^:]*:/;

/** A section's title or a footnote can say that rows are not what they are read as. Such a file is refused. */
export function createNoteCheck(layout: TableLayout, answers: ImportAnswers, catalogue: Catalogue): OnNote {
  const has = (role: ColumnRole): boolean => layout.columns.includes(role);
  const firstNamed = new Map<ColumnRole, unknown>();

  function requireOne(role: ColumnRole, named: unknown, line: number): void {
    if (!named || has(role)) return;
    if ((firstNamed.get(role) ?? named) !== named) {
      throw new FileRefusal({ code: 'import_section_changes', columns: [role], params: { line: String(line) } });
    }
    firstNamed.set(role, named);
  }

  return (line, text) => {
    const name = text.replace(LABEL, '');
    requireOne('commodity', catalogue.commodityNamed(name), line);
    if (!has('mandi')) requireOne('mandi', mandisInTitle(name, catalogue)[0], line);
    if (line > layout.headerLine) requireOne('date', findDayText(text), line);
    if (answers.state !== SEVERAL_STATES) requireOne('state', recogniseState(name), line);

    if (line <= layout.headerLine || has('unit') || has('priceUnit')) return;
    const measure = findMeasure(findPriceUnitText(text) ?? '');
    if (measure && measure !== (layout.priceMeasure ?? QUINTAL)) {
      throw new FileRefusal({ code: 'import_unit_changes', params: { line: String(line) } });
    }
  };
}
