import type { Feature } from '../feature';

export const commodity: Feature = { screens: {} };
