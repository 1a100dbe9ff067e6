import { nameKey, soundKey } from '../search';

/** What the portals write when the mandi named no variety. */
const FILLERS = ['', 'other', 'others', 'faq', 'nonfaq'];

export interface NamedVariety {
  variety?: string | null;
  varietyHi?: string | null;
}

function soundOf(name: string): string {
  return soundKey(nameKey(name));
}

/** Whether the text is this variety's name, in either script and however it is spelled. */
export function namesVariety(text: string, { variety, varietyHi }: NamedVariety): boolean {
  const sound = soundOf(text);
  const isSame = (name: string): boolean => (sound ? soundOf(name) === sound : nameKey(name) === nameKey(text));
  return [variety, varietyHi].some((name) => !!name && isSame(name));
}

/** Of a variety or a grade. */
export function isFiller(label: string | null | undefined): boolean {
  return FILLERS.includes(nameKey(label ?? ''));
}

/** The commodity as it usually comes: its variety is blank, a filler, or the commodity's name over again. */
export function isPlainVariety(named: NamedVariety, commodity: { name: string; nameHi: string }): boolean {
  return isFiller(named.variety) || namesVariety(commodity.name, named) || namesVariety(commodity.nameHi, named);
}
