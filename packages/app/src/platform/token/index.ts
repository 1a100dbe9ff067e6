import { secretAt } from './tokenStore';

export const tokenStore = secretAt('sessionToken');

/** The hashes of tokens that were signed out with no connection. A hash can end its session, and do nothing else. */
export const leftSessionStore = secretAt('leftSessions');
