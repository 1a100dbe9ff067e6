import type { Page } from '@tarazu/domain/input';

const OPENING = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');
const encodedItems = new WeakMap<object, Buffer>();

/** A page's JSON, from each item's remembered bytes. One write makes many lists stale, but few of their rows. */
export function encodePage({ items, nextCursor }: Page<object>): Buffer {
  const parts: Buffer[] = [OPENING];
  for (const item of items) {
    let bytes = encodedItems.get(item);
    if (!bytes) encodedItems.set(item, (bytes = Buffer.from(JSON.stringify(item))));
    if (parts.length > 1) parts.push(COMMA);
    parts.push(bytes);
  }
  parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(parts);
}
