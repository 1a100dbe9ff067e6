// prettier-ignore
const CONSONANTS: Record<string, string> = {
  chh: 'छ', ksh: 'क्ष', bh: 'भ', ch: 'च', ck: 'क', dh: 'ध', gh: 'घ', jh: 'झ', kh: 'ख', ph: 'फ', sh: 'श', th: 'थ', zh: 'झ',
  b: 'ब', c: 'क', d: 'द', f: 'फ़', g: 'ग', h: 'ह', j: 'ज', k: 'क', l: 'ल', m: 'म', n: 'न', p: 'प', q: 'क', r: 'र', s: 'स',
  t: 'त', v: 'व', w: 'व', x: 'क्स', y: 'य', z: 'ज़',
};

// prettier-ignore
const VOWELS: Record<string, [alone: string, afterConsonant: string]> = {
  aa: ['आ', 'ा'], ai: ['ऐ', 'ै'], au: ['औ', 'ौ'], ee: ['ई', 'ी'], oo: ['ऊ', 'ू'], ou: ['औ', 'ौ'],
  a: ['अ', ''], e: ['ए', 'े'], i: ['इ', 'ि'], o: ['ओ', 'ो'], u: ['उ', 'ु'],
};

/** Latin letters do not show the long vowels and hard consonants of these endings. */
// prettier-ignore
const ENDINGS: Record<string, string> = {
  abad: 'ाबाद', bagh: 'बाग', bari: 'बाड़ी', bazar: 'बाज़ार', ganj: 'गंज', gaon: 'गांव', garh: 'गढ़', ghat: 'घाट', guda: 'गुड़ा',
  kheda: 'खेड़ा', khedi: 'खेड़ी', khera: 'खेड़ा', konda: 'कोंडा', kot: 'कोट', kota: 'कोटा', palayam: 'पालयम', patti: 'पट्टी',
  pet: 'पेट', road: 'रोड', wada: 'वाड़ा', wadi: 'वाड़ी', wala: 'वाला', wara: 'वाड़ा',
};

const RESPELLINGS: [RegExp, string][] = [
  [/(?<=[^aeiou])y(?![aeiou])/g, 'i'],
  [/i(?=[aou])/g, 'iy'],
];
const LONG_AT_THE_END: [RegExp, string][] = [
  [/(?<!a)a$/, 'aa'],
  [/i$/, 'ee'],
  [/(?<![ao])u$/, 'oo'],
];

const HALF = '्';
const LETTERS = new RegExp([...Object.keys(CONSONANTS), ...Object.keys(VOWELS)].join('|'), 'g');
const ENDING = new RegExp(`(?<=..)(?:${Object.keys(ENDINGS).join('|')})$`);

function consonantSign(letter: string, previous: string, next: string): string {
  const sign = CONSONANTS[letter] ?? '';
  if (!(next in CONSONANTS)) return sign;
  const isNasal = (letter === 'n' && /^[cdgjkst]/.test(next)) || (letter === 'm' && next.startsWith('b'));
  if (isNasal && previous in VOWELS) return 'ं';
  // Elsewhere Hindi writes two consonants in full, as in Khandwa and Jabalpur.
  return previous === '' || next.startsWith(letter) || /^[ry]/.test(next) || letter === 's' ? sign + HALF : sign;
}

/** A fair guess at how a word in Latin letters is written in Devanagari. */
export function transliterate(word: string): string {
  const lower = word.toLowerCase();
  const ending = ENDING.exec(lower)?.[0] ?? '';
  const stem = [...RESPELLINGS, ...(ending ? [] : LONG_AT_THE_END)].reduce(
    (text, [pattern, letters]) => text.replace(pattern, letters),
    lower.slice(0, lower.length - ending.length),
  );
  const signs = (stem.match(LETTERS) ?? []).map((letter, at, letters) => {
    const previous = letters[at - 1] ?? '';
    return VOWELS[letter]?.[Number(previous in CONSONANTS)] ?? consonantSign(letter, previous, letters[at + 1] ?? '');
  });
  return signs.join('') + (ENDINGS[ending] ?? '');
}
