export const RISE_DISTANCE = 32;
export const RISE_MS = 140;
