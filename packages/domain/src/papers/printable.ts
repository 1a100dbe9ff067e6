// Text as the fonts that we ship can draw it.

/** fontkit shapes each word as one script, which would garble the Hindi in "Qty/क्विंटल". */
export const SCRIPT_RUN = /[\u0900-\u097f](?:[\u0900-\u097f ]|\u200c|\u200d)*|[^\u0900-\u097f]+/g;
const PICTURES = /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f/gu;
const BREAKING_SPACE = /[^\S\u00a0]+/g;
const OTHER_INDIAN_LETTER = /[\u0980-\u0d7f]/g;
/** A letter with its marks, and with the letters that a halant joins to it. */
export const SYLLABLE = /.(?:\u094d.|\p{M})*/gu;

const URDU_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

const DEVANAGARI = 0x900;
const SCRIPT_BLOCK = 0x80;
const SHARED_PLACES = 0x70;
const GURMUKHI_TIPPI = '\u0a70';

/** Unicode lays India's scripts out alike, so a Gujarati or Punjabi name can be spelt in the font's Devanagari. */
function inDevanagari(letter: string): string {
  const place = letter.charCodeAt(0) % SCRIPT_BLOCK;
  if (place < SHARED_PLACES) return String.fromCharCode(DEVANAGARI + place);
  return letter === GURMUKHI_TIPPI ? '\u0902' : '';
}

export function printable(text: string): string {
  return text
    .replace(PICTURES, '')
    .replace(OTHER_INDIAN_LETTER, inDevanagari)
    .replace(URDU_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(BREAKING_SPACE, ' ')
    .trim();
}
