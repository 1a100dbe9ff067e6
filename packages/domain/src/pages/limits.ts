/** As many as a chat message can hold and still be read. */
export const MAX_SHARED_RATES = 30;
