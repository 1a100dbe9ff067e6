import { isPlainObject } from 'es-toolkit';

/** A long list, read a page at a time while the reply is being sent. */
export type Pages<Item> = AsyncIterable<Item[]>;

function isPages(value: unknown): value is Pages<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

async function* textOf(value: unknown): AsyncGenerator<string> {
  let separator = '';
  if (isPages(value)) {
    yield '[';
    for await (const page of value) {
      if (page.length === 0) continue;
      yield separator + JSON.stringify(page).slice(1, -1);
      separator = ',';
    }
    yield ']';
  } else if (isPlainObject(value)) {
    yield '{';
    for (const [name, member] of Object.entries(value)) {
      if (member === undefined) continue;
      yield `${separator}${JSON.stringify(name)}:`;
      yield* textOf(member);
      separator = ',';
    }
    yield '}';
  } else {
    yield JSON.stringify(value);
  }
}

/** As `JSON.stringify`, but any `Pages` among an object's members, at any depth, become one list each. */
export async function* jsonChunks(value: object): AsyncGenerator<Uint8Array> {
  for await (const text of textOf(value)) yield Buffer.from(text);
}
