import { v5 as uuidOfName } from 'uuid';

const KNOWN_MANDIS = '6b1f5a0e-3c57-4f0b-9d43-7a2e8c91d6b4';

/** The same in every process, so that a mandi can be picked before it has a row. */
export function knownMandiId({ state, district, name }: Record<'state' | 'district' | 'name', string>): string {
  return uuidOfName([state, district, name].join('/'), KNOWN_MANDIS);
}
