import type { Mandi } from '@tarazu/domain/catalogue';
import type { Position } from '@tarazu/domain/places';

import { isKnownPlace } from '@tarazu/domain/districts';
import { isState } from '@tarazu/domain/places';
import { DISTRICT_CENTRES } from './data/districtCentres';
import { knownAs } from './identity/knownMandis';

export interface MandiPosition extends Position {
  /** Else it is only the district's centre. */
  isTown: boolean;
}

export function districtCentre(state: string, district: string): Position | undefined {
  const centre = isState(state) && isKnownPlace(state, district) && DISTRICT_CENTRES[state][district];
  return centre ? { lat: centre[0], lon: centre[1] } : undefined;
}

export function mandiPosition(
  mandi: Pick<Mandi, 'name' | 'otherNames' | 'state' | 'district'>,
): MandiPosition | undefined {
  const town = knownAs(mandi)?.town;
  const position = town ?? districtCentre(mandi.state, mandi.district);
  return position && { ...position, isTown: position === town };
}
