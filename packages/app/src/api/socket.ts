import type { LiveEvent } from '@tarazu/domain/live';

import { useEffect, useEffectEvent } from 'react';
import { noop } from 'es-toolkit';
import ReconnectingSocket from 'partysocket/ws';

import { SESSION_ENDED_CLOSE_CODE, SOCKET_PROTOCOL } from '@tarazu/domain/live';
import { version } from '#package';
import { stayAwake } from '#platform/background';
import { onForegroundChange } from '#platform/foreground';
import { $online, recheckConnection } from '#platform/network';
import { serverUrl } from '#platform/settings';
import { $session, endSession } from '#state';
import { api } from './client';

const eventListeners = new Set<(event: LiveEvent) => void>();
const connectListeners = new Set<() => void>();
const followed = new Set<{ negotiationId: string }>();
const undelivered: LiveEvent[] = [];
let isHolding = false;
let current: ReconnectingSocket | undefined;

function deliver(): void {
  if (isHolding) return;
  for (const event of undelivered.splice(0)) eventListeners.forEach((listener) => listener(event));
}

/** Keeps events back while those who listen for them are still loading. */
export function holdEvents(shouldHold: boolean): void {
  isHolding = shouldHold;
  deliver();
}

function subscribe(negotiationId: string): void {
  current?.send(JSON.stringify({ type: 'subscribe', negotiationId }));
}

/** A close code carries no reason, which the refusal of any request does. */
async function leaveEndedSession(token: string): Promise<void> {
  await api.me.$get().catch(noop);
  if ($session.get()?.token === token) await endSession();
}

/** Keeps the session's socket open until the returned function is called. `onReconnect` makes up for missed events. */
export function openSocket(token: string, onReconnect: () => void): () => void {
  const socket = new ReconnectingSocket(
    `${serverUrl.replace(/^http/, 'ws')}/socket`,
    [SOCKET_PROTOCOL, token, version],
    {
      // Spread out, so that phones do not all come back in the same second after a restart of the server.
      minReconnectionDelay: 1000 + Math.random() * 2000,
      maxReconnectionDelay: 30_000,
      reconnectionDelayGrowFactor: 1.6,
      connectionTimeout: 20_000,
      maxEnqueuedMessages: 0,
    },
  );
  current = socket;

  let wasDropped = false;
  let wasOpen = false;
  socket.addEventListener('open', () => {
    wasOpen = true;
    if (!$online.get()) recheckConnection();
    followed.forEach(({ negotiationId }) => subscribe(negotiationId));
    if (wasDropped) onReconnect();
    connectListeners.forEach((listener) => listener());
  });
  socket.addEventListener('message', ({ data }) => {
    undelivered.push(JSON.parse(data) as LiveEvent);
    deliver();
  });
  socket.addEventListener('close', ({ code }) => {
    // A failed retry earns no more time, or a phone out of range would never sleep.
    if (wasOpen) stayAwake();
    wasOpen = false;
    wasDropped = true;
    if ($session.get()?.token !== token) return;
    if (code === SESSION_ENDED_CLOSE_CODE) void leaveEndedSession(token);
    else if ($online.get()) recheckConnection();
  });

  // A socket that lived through a loss of signal may look open and be dead.
  const stopWatchingNetwork = $online.listen((isOnline) => isOnline && socket.reconnect());
  const stopWatchingApp = onForegroundChange((inForeground) => {
    if (inForeground && socket.readyState === socket.CLOSED) socket.reconnect();
  });
  return () => {
    stopWatchingNetwork();
    stopWatchingApp();
    socket.close();
    undelivered.length = 0;
  };
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Hears one type of event for as long as the component is mounted. */
export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  onEvent: (event: LiveEvent & { type: Type }) => unknown,
): void {
  const hear = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) onEvent(event as LiveEvent & { type: Type });
  });
  useEffect(() => listen(eventListeners, (event) => hear(event)), []);
}

/** Hears each opening of the socket. Queries need not: they are refetched after a drop. */
export function useOnConnect(onConnect: () => unknown): void {
  const hear = useEffectEvent(onConnect);
  useEffect(() => listen(connectListeners, () => void hear()), []);
}

/** Asks for a negotiation's events, and again after each drop. Its two parties get them without asking. */
export function useFollowNegotiation(negotiationId: string): void {
  useEffect(() => {
    subscribe(negotiationId);
    return listen(followed, { negotiationId });
  }, [negotiationId]);
}
