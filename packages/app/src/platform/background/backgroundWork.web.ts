import type { BackgroundWork } from '.';

/** Nothing wakes a closed page. */
export const backgroundWork: BackgroundWork = { register() {} };
