import type { LiveEvent } from '@tarazu/domain/live';
import type { Transaction } from '../db';

/** `session.ended` closes the sockets that it reaches; the others are passed on to them. */
export type ServerEvent = LiveEvent | { type: 'session.ended' };

export interface Envelope {
  channels: string[];
  event: ServerEvent;
}

export interface EventReceiver {
  receive(envelopes: Envelope[]): void;
  /** Events may have been lost, so clients have to fetch again. */
  missed(): void;
}

export interface EventBus {
  sendOnCommit(tx: Transaction, envelopes: Envelope[]): Promise<void>;
  /** Returns the function that stops listening. */
  listen(receiver: EventReceiver): Promise<() => Promise<void>>;
}

export const userChannel = (userId: string): string => `user:${userId}`;
export const sessionChannel = (sessionId: string): string => `session:${sessionId}`;
export const negotiationChannel = (negotiationId: string): string => `negotiation:${negotiationId}`;
export const isNegotiationChannel = (channel: string): boolean => channel.startsWith(negotiationChannel(''));
