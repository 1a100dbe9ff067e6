/** Starts the key of every query that a new price can change. */
export const PRICES_KEY = ['prices'];
