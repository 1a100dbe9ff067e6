/** Accents, the nukta and invisible joiners, which people type or leave out as their keyboard allows. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|\u093c|\u200c|\u200d/g;
/** Hindi spells one nasal sound with a chandrabindu, a half letter or a dot. */
const NASAL_SPELLINGS = /\u0901|[ङञणनम]\u094d(?=[क-धप-भ])/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** A name's words without case, punctuation or the differences between two ways to write one Hindi word. */
export function nameWords(name: string): string[] {
  const plain = name.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '').replace(NASAL_SPELLINGS, '\u0902');
  return plain.replaceAll('&', ' and ').match(WORD) ?? [];
}

/** Equal for names that differ only in case, spacing, punctuation or encoding. */
export function nameKey(name: string): string {
  return nameWords(name).join('');
}
