import type { Language } from '../format';
import type { ColumnRole } from './answers';

import { translator } from '../languages';

/** These also head the file of rejected rows, so each must be a heading that an import recognises. */
export function columnName(role: ColumnRole, language: Language): string {
  return translator(language)(`imports.columnNames.${role}`);
}
