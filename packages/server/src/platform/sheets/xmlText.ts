import { escape } from 'es-toolkit';

/** XML has no way to write most of these. */
const UNWRITABLE = /[\p{Cc}\ufffe\uffff]+/gu;
const PLAIN = /^[\w ,./-]*$/;

/** For an element or an attribute, on one line. It is plain ASCII, so no reader can mistake its encoding. */
export function xmlText(text: string): string {
  if (PLAIN.test(text)) return text;
  return escape(text.replace(UNWRITABLE, ' ')).replace(/[^ -~]/gu, (letter) => `&#${letter.codePointAt(0)};`);
}
