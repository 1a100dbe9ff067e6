import type { LiveEvent } from '@tarazu/domain/live';

/** `session.ended` closes the sockets that it reaches; the others are passed on to them. */
export type ServerEvent = LiveEvent | { type: 'session.ended' };

export interface Envelope {
  channels: string[];
  event: ServerEvent;
}
