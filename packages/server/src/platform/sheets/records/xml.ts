import type { TreeEvent } from './tree';

import { Parser } from 'htmlparser2';

import { readText } from '../text';
import { damagedRecords, MAX_VALUE_LENGTH, requireShallow } from './tree';

interface Element {
  name: string;
  attributes: Record<string, string>;
  text: string;
  isNode: boolean;
}

/** An element that holds only text is a value. Any other is a node, and its attributes are values of it. */
export async function* readXmlTree(path: string): AsyncGenerator<TreeEvent[]> {
  const events: TreeEvent[] = [];
  const elements: Element[] = [];

  function openAsNode(element: Element | undefined): void {
    if (!element || element.isNode) return;
    element.isNode = true;
    events.push({ type: 'open', name: element.name });
    for (const [name, text] of Object.entries(element.attributes)) {
      events.push({ type: 'value', name, text: text.slice(0, MAX_VALUE_LENGTH) });
    }
  }

  // It expands no entity that a file defines, and passes the control characters that Tally writes.
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        openAsNode(elements.at(-1));
        requireShallow(elements.push({ name: tag.slice(tag.indexOf(':') + 1), attributes, text: '', isNode: false }));
      },
      ontext(piece) {
        const element = elements.at(-1);
        if (element && !element.isNode && element.text.length < MAX_VALUE_LENGTH) element.text += piece;
      },
      onclosetag(_, isImplied) {
        const element = elements.pop();
        if (!element || (isImplied && (element.isNode || element.text))) throw damagedRecords('XML');
        if (!element.text.trim() && Object.keys(element.attributes).length > 0) openAsNode(element);
        events.push(element.isNode ? { type: 'close' } : { type: 'value', name: element.name, text: element.text });
      },
    },
    { xmlMode: true },
  );

  for await (const piece of readText(path)) {
    parser.write(piece);
    yield events.splice(0);
  }
  if (elements.length > 0) throw damagedRecords('XML');
}
