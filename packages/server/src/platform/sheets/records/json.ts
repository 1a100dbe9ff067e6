import type { TreeEvent } from './tree';

import { JSONParser, TokenType } from '@streamparser/json';

import { MAX_IMPORT_COLUMNS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { readText } from '../text';
import { damagedRecords, MAX_VALUE_LENGTH, requireShallow } from './tree';

interface Container {
  name: string;
  isList: boolean;
  /** How many commas have passed. */
  position: number;
}

/** Also reads one record to a line, and rows as lists under the headings that data.gov.in or pandas put before them. */
export async function* readJsonTree(path: string): AsyncGenerator<TreeEvent[]> {
  const events: TreeEvent[] = [];
  const containers: Container[] = [];
  const headings: string[] = [];
  let key = '';
  let previous: TokenType | undefined;

  function addValue(text: string): void {
    const [inner, outer] = [containers.at(-1), containers.at(-2)];
    const isHeading = inner?.isList ? inner.name === 'columns' : outer?.name === 'fields' && key === 'label';
    if (isHeading && headings.length <= MAX_IMPORT_COLUMNS) headings.push(text);
    const name = inner?.isList ? outer?.isList && headings[inner.position] : key;
    if (name) events.push({ type: 'value', name, text });
  }

  // With no path asked for, the parser checks the grammar and keeps nothing.
  const parser = new JSONParser({ paths: [], keepStack: false, separator: '' });
  parser.onToken = ({ token, value }) => {
    const inner = containers.at(-1);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      const name = previous === TokenType.COLON ? key : '';
      requireShallow(containers.push({ name, isList: token === TokenType.LEFT_BRACKET, position: 0 }));
      events.push({ type: 'open', name });
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      containers.pop();
      events.push({ type: 'close' });
    } else if (token === TokenType.COMMA) {
      if (inner) inner.position++;
    } else if (token !== TokenType.COLON) {
      const text = String(value ?? '').slice(0, MAX_VALUE_LENGTH);
      if (inner?.isList || previous === TokenType.COLON) addValue(text);
      else key = text;
    }
    previous = token;
  };
  parser.onError = (error) => {
    throw error instanceof Refusal ? error : damagedRecords('JSON');
  };

  for await (const piece of readText(path)) {
    parser.write(piece);
    yield events.splice(0);
  }
  if (containers.length > 0) throw damagedRecords('JSON');
}
