import type { Mandi } from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';

import { nameKey } from '@tarazu/domain/search';

/** The commodity that a word stands for at this mandi and price, where that is not its usual one. */
export type OtherMeaning = (mandi: Pick<Mandi, 'name' | 'state'>, rupees: number) => string | false;

const GUAR_SEED_BELT: string[] = ['Rajasthan', 'Haryana', 'Punjab', 'Madhya Pradesh'] satisfies State[];
/** The seed has not been cheaper in years, and the same yards also sell the pods. */
const LEAST_FOR_GUAR_SEED = 2800;
/** None of the goods that are sold both ways is ever this cheap by the quintal, or this dear by the piece. */
const LEAST_FOR_A_QUINTAL = 1000;
const MOST_FOR_AN_EGG = 100;

const guar: OtherMeaning = ({ name, state }, rupees) =>
  GUAR_SEED_BELT.includes(state) && !name.includes('F&V') && rupees >= LEAST_FOR_GUAR_SEED && 'Guar Seed';
const poultry: OtherMeaning = (_, rupees) => rupees >= LEAST_FOR_A_QUINTAL && 'Chicken';
const eggs: OtherMeaning = (_, rupees) => rupees > MOST_FOR_AN_EGG && 'Crate of 100 Eggs';

function bunchOf(name: string): OtherMeaning {
  return (_, rupees) => rupees < LEAST_FOR_A_QUINTAL && name;
}

const WORDS: [words: string[], meaning: OtherMeaning][] = [
  [['Guar', 'Gawar', 'Gwar', 'ग्वार'], guar],
  [['Cock', 'Hen'], poultry],
  [['Egg'], eggs],
  [['Rajgira', 'Rajgir'], bunchOf('Rajgira Leaves')],
  [['Carnation'], bunchOf('Carnation Bunch')],
  [['Gerbera', 'Jarbara'], bunchOf('Gerbera Bunch')],
  [['Lily', 'Lilly'], bunchOf('Lily Bunch')],
];

const meanings = new Map(WORDS.flatMap(([words, meaning]) => words.map((word) => [nameKey(word), meaning])));

export function otherMeaningOf(word: string): OtherMeaning | undefined {
  return meanings.get(nameKey(word));
}
