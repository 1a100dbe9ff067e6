/** About as far as a trolley goes and comes back in a day. */
export const NEAR_KM = 100;

/** The median distance from a district's centre to those of its mandis whose town is known. */
const USUAL_KM_FROM_CENTRE = 26;

export const DISTANCE_ENDS = ['own', 'town', 'district'] as const;

export interface Distance {
  /** A straight line in whole kilometres. Null if either end is unknown. */
  distanceKm: number | null;
  /** The reader's own mandi, a mandi's town, or the centre of its district where the town is unknown. */
  distanceTo: (typeof DISTANCE_ENDS)[number];
}

/** A mandi that is only known to be somewhere in the district should not pass for one next door. */
export function likelyKm({ distanceKm, distanceTo }: Partial<Distance>): number {
  return Math.max(distanceKm ?? Infinity, distanceTo === 'district' ? USUAL_KM_FROM_CENTRE : 0);
}
