import type { LiveEvent } from '@tarazu/domain/live';
import type { RawData, WebSocket } from 'ws';
import type { Platform } from '..';
import type { Envelope } from '../events';
import type { Authenticate, Caller } from '../http';

import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { SESSION_ENDED_CLOSE_CODE } from '@tarazu/domain/live';
import { Refusal } from '@tarazu/domain/messages';
import { isNegotiationChannel, negotiationChannel, sessionChannel, userChannel } from '../events';
import { Channels } from './channels';

const POLICY_VIOLATION = 1008;
const MAX_SOCKETS_PER_SESSION = 20;
const MAX_SUBSCRIPTIONS = 500;

export interface SocketRules {
  authenticate: Authenticate;
  maySubscribe(platform: Platform, user: Caller, negotiationId: string): Promise<boolean>;
  /** Runs for as long as sockets are served, to send news that is for all of them. */
  announce(platform: Platform, tellEveryone: (event: LiveEvent) => void, signal: AbortSignal): Promise<void>;
}

interface Client {
  socket: WebSocket;
  token: string;
  /** Negotiation ids by channel. */
  subscriptions: Map<string, string>;
}

const subscribeSchema = z.object({ type: z.literal('subscribe'), negotiationId: idField });

function readSubscription(message: RawData): string | undefined {
  try {
    return subscribeSchema.parse(JSON.parse(message.toString())).negotiationId;
  } catch {
    return undefined;
  }
}

/** Passes events on to this process's sockets. */
export class SocketHub {
  private readonly channels = new Channels<Client>();

  constructor(
    private readonly platform: Platform,
    private readonly rules: SocketRules,
  ) {}

  admit(socket: WebSocket, user: Caller, token: string): void {
    const ownSession = sessionChannel(user.sessionId);
    // The oldest is most likely one that a weak network dropped without a goodbye.
    const [oldest, ...others] = this.channels.membersOf([ownSession]);
    if (others.length + 1 >= MAX_SOCKETS_PER_SESSION) oldest?.socket.terminate();

    const client: Client = { socket, token, subscriptions: new Map() };
    this.channels.join(client, userChannel(user.id));
    this.channels.join(client, ownSession);
    socket.on('close', () => this.channels.leaveAll(client));
    socket.on('message', (message) => {
      this.subscribe(client, user, message).catch(() => socket.close(POLICY_VIOLATION));
    });

    // News that the session ended may have passed before the socket had joined its channels.
    this.rules.authenticate(this.platform, token).then(
      (caller) => caller instanceof Refusal && socket.close(SESSION_ENDED_CLOSE_CODE),
      () => socket.terminate(),
    );
  }

  deliver({ channels, event }: Envelope): void {
    const text = JSON.stringify(event);
    const addressed = this.channels.membersOf(channels.filter((channel) => !isNegotiationChannel(channel)));
    for (const { socket } of addressed) {
      if (event.type === 'session.ended') socket.close(SESSION_ENDED_CLOSE_CODE);
      else socket.send(text);
    }

    // The right to follow a negotiation can end while a socket stays open, so it is checked for each event.
    for (const channel of channels.filter(isNegotiationChannel)) {
      for (const client of this.channels.membersOf([channel])) {
        if (addressed.has(client)) continue;
        this.mayFollow(client, client.subscriptions.get(channel) ?? '').then(
          (allowed) => allowed && client.socket.send(text),
          () => client.socket.terminate(),
        );
      }
    }
  }

  private async mayFollow({ token }: Client, negotiationId: string): Promise<boolean> {
    const user = await this.rules.authenticate(this.platform, token);
    return !(user instanceof Refusal) && this.rules.maySubscribe(this.platform, user, negotiationId);
  }

  private async subscribe(client: Client, user: Caller, message: RawData): Promise<void> {
    await this.platform.limits.spendRequest(user.id);
    const negotiationId = readSubscription(message);
    if (!negotiationId || client.subscriptions.size >= MAX_SUBSCRIPTIONS) return client.socket.close(POLICY_VIOLATION);

    const allowed = await this.mayFollow(client, negotiationId);
    if (client.socket.readyState !== client.socket.OPEN) return;
    if (allowed) {
      client.subscriptions.set(negotiationChannel(negotiationId), negotiationId);
      this.channels.join(client, negotiationChannel(negotiationId));
    }
    client.socket.send(JSON.stringify({ type: allowed ? 'subscribed' : 'subscribe.refused', negotiationId }));
  }
}
