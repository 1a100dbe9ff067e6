import type { BackgroundWork } from './types';

/** Nothing wakes a closed page. */
export const backgroundWork: BackgroundWork = { register() {} };
