import type { TypedResponse } from 'hono';
import type { HttpContext } from './context';

import { isPlainObject } from 'es-toolkit';

import { streamReply } from './streamReply';

/** A long list, read a page at a time while the reply is being sent. */
export type Pages<Item> = AsyncIterable<Item[]>;

function isPages(value: unknown): value is Pages<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

function holdsPages(value: unknown): boolean {
  return isPages(value) || ((isPlainObject(value) || Array.isArray(value)) && Object.values(value).some(holdsPages));
}

const STEP = '  ';

/** Indented, since people read these replies. `lineStart` is a line break and the value's own indentation. */
async function* textOf(value: unknown, lineStart = '\n'): AsyncGenerator<string> {
  const written = (part: unknown): string => JSON.stringify(part, null, STEP).replaceAll('\n', lineStart);
  let separator = '';
  if (isPages(value)) {
    yield '[';
    for await (const page of value) {
      if (page.length === 0) continue;
      yield separator + written(page).slice(1, -1).trimEnd();
      separator = ',';
    }
    yield `${separator && lineStart}]`;
  } else if (Array.isArray(value) && value.some(holdsPages)) {
    for (const [index, item] of value.entries()) {
      yield `${index === 0 ? '[' : ','}${lineStart}${STEP}`;
      yield* textOf(item, lineStart + STEP);
    }
    yield `${lineStart}]`;
  } else if (isPlainObject(value)) {
    yield '{';
    for (const [name, member] of Object.entries(value)) {
      if (member === undefined) continue;
      yield `${separator}${lineStart}${STEP}${JSON.stringify(name)}: `;
      yield* textOf(member, lineStart + STEP);
      separator = ',';
    }
    yield `${separator && lineStart}}`;
  } else {
    yield written(value);
  }
}

/** As `c.json`, but any `Pages` among an object's members, at any depth, become one list each. */
export function streamJson<Value extends object>(
  c: HttpContext,
  value: Value,
): Response & TypedResponse<Value, 200, 'json'> {
  const reply = streamReply(c, textOf(value), { 'Content-Type': 'application/json' });
  return reply as Response & TypedResponse<Value, 200, 'json'>;
}
