import type { EventSender } from '../db';
import type { Envelope } from './envelope';

export interface EventReceiver {
  receive(envelopes: Envelope[]): void;
  /** Events may have been lost, so clients have to fetch again. */
  missed(): void;
}

export interface EventBus extends EventSender {
  /** Returns the function that stops listening. */
  listen(receiver: EventReceiver): Promise<() => Promise<void>>;
}

export const userChannel = (userId: string): string => `user:${userId}`;
export const sessionChannel = (sessionId: string): string => `session:${sessionId}`;
export const negotiationChannel = (negotiationId: string): string => `negotiation:${negotiationId}`;
export const isNegotiationChannel = (channel: string): boolean => channel.startsWith(negotiationChannel(''));
