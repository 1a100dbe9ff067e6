export const commodity = {};
