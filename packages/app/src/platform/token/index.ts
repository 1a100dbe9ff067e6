import { secretAt } from './tokenStore';

export const tokenStore = secretAt('sessionToken');

/** Tokens of sessions that were left with no connection, until the server has ended them. */
export const leftTokenStore = secretAt('leftTokens');
