/** Common varieties as Hindi and Marathi reports write them, under the name that the national files give them. */
const WRITTEN_AS = {
  Basmati: ['बासमती'],
  Black: ['काला', 'काली', 'काळा'],
  Green: ['हरा', 'हरी', 'हिरवा'],
  Hybrid: ['हाइब्रिड', 'हायब्रीड'],
  Local: ['लोकल'],
  Lokwan: ['लोकवन'],
  Other: ['अन्य', 'इतर'],
  Red: ['लाल'],
  Sharbati: ['शरबती'],
  Unhali: ['उन्हाळी', 'उन्हाली'],
  White: ['सफेद', 'सफ़ेद', 'पांढरा'],
  Yellow: ['पीला', 'पीली', 'पिवळा'],
};

export const NATIONAL_NAMES = new Map(
  Object.entries(WRITTEN_AS).flatMap(([name, words]) => words.map((word) => [word.normalize(), name])),
);
