import type { Feature } from '../feature';

export const organisations: Feature = { screens: {} };
