import type { Feature } from '../feature';

export const catalogue: Feature = { screens: {} };
