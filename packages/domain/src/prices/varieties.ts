import { nameKey, soundKey } from '../search';

/** What the portals write when the mandi named no variety. */
const FILLERS = ['', 'other', 'others', 'faq', 'nonfaq'];

export interface NamedVariety {
  variety?: string | null;
  varietyHi?: string | null;
  hasPlainTwin?: boolean;
}

type CommodityNames = { name: string; nameHi: string };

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
export function isPlainVariety(named: NamedVariety, commodity: CommodityNames): boolean {
  return isFiller(named.variety) || namesVariety(commodity.name, named) || namesVariety(commodity.nameHi, named);
}

/** Whether one plain variety needs its name beside these others. Of "FAQ" and "Wheat", naming "FAQ" is enough. */
export function isTwinAmong({ variety }: NamedVariety, others: NamedVariety[]): boolean {
  return !!variety && others.some((other) => isFiller(variety) || !other.variety || !isFiller(other.variety));
}

/** Null where it would say nothing. Twins such as "Dhan" and "Paddy" share a Hindi name, so they keep their own. */
export function varietyToShow(named: NamedVariety, commodity: CommodityNames): NamedVariety | null {
  if (named.hasPlainTwin) return isFiller(named.variety) ? named : { variety: named.variety };
  return isPlainVariety(named, commodity) ? null : named;
}
