import { SCRIPT_RUN } from '#papers';

/** From an Urdu letter to the last one before a bracket, a new fact or a word of another script. */
const URDU_PHRASE = /([\u0600-\u06ff](?:[^\u0900-\u097fA-Za-z()·]*[\u0600-\u06ff])?)/;
const WORDS_FIGURE_OR_SIGN = /[\u0600-\u06ff](?:[\u0600-\u06ff ]|\u200c|\u200d)*|₹?\d(?:[\d,./:-]*\d)?%?|./gu;

export interface Run {
  text: string;
  font: 'main' | 'urdu';
}

function fromRightToLeft(phrase: string): string[] {
  return (phrase.match(WORDS_FIGURE_OR_SIGN) ?? []).reverse();
}

/** A line's stretches of one script each, as they stand from left to right. */
export function runsOf(line: string): Run[] {
  return line
    .split(URDU_PHRASE)
    .flatMap((part, index) => (index % 2 === 1 ? fromRightToLeft(part) : (part.match(SCRIPT_RUN) ?? [])))
    .map((text) => ({ text, font: URDU_PHRASE.test(text) ? 'urdu' : 'main' }));
}
