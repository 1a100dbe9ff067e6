export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;
