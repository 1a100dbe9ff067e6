import type { IncomingMessage } from 'node:http';
import type { MiddlewareHandler } from 'hono';
import type { HttpContext, HttpEnv } from './context';

import { finished } from 'node:stream';

import { Refusal } from '@tarazu/domain/messages';
import { refusalReply } from './errors';

// Less than this in the time allowed is no progress, or a trickle could hold a connection for ever.
const PROGRESS_BYTES = 1024;

/** Settles once the body has stalled, or has ended in any other way. */
function watchBody(incoming: IncomingMessage, stallSeconds: number): Promise<'stalled' | 'ended'> {
  const { socket } = incoming;
  return new Promise((resolve) => {
    let [mark, idleSeconds] = [socket.bytesRead, 0];
    const timer = setInterval(() => {
      if (incoming.complete || socket.destroyed) settle('ended');
      else if (socket.bytesRead - mark >= PROGRESS_BYTES) [mark, idleSeconds] = [socket.bytesRead, 0];
      else if (++idleSeconds >= stallSeconds) settle('stalled');
    }, 1000);
    function settle(outcome: 'stalled' | 'ended'): void {
      clearInterval(timer);
      resolve(outcome);
    }
    finished(incoming, () => settle('ended'));
  });
}

function hangUpAfterReply({ env: { incoming, outgoing } }: HttpContext): void {
  // This also stops whatever is still waiting for the body.
  outgoing.once('close', () => incoming.destroy(new Error('The request stalled')));
}

/**
 * Browsers read no reply until they have sent all of the body, and see only a broken pipe if we hang up first. So an
 * early reply goes out whole and at once, and is held open while the rest of the body is thrown away.
 */
async function holdReplyOpen(c: HttpContext, body: Promise<'stalled' | 'ended'>): Promise<void> {
  const { status, headers } = c.res;
  const reply = new Uint8Array(await c.res.arrayBuffer());
  headers.set('content-length', String(reply.length));
  c.env.incoming
    .removeAllListeners('data')
    .removeAllListeners('readable')
    .on('data', () => {})
    .resume();

  const held = new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(reply),
    async pull(controller) {
      if ((await body) === 'stalled') hangUpAfterReply(c);
      controller.close();
    },
  });
  c.res = undefined;
  c.res = new Response(held, { status, headers });
}

/** A request or a download may take as long as a weak network needs. Only one that stalls is ended. */
export const watchTransfers: MiddlewareHandler<HttpEnv> = async (c, next) => {
  const { incoming, outgoing } = c.env;
  const { STALL_SECONDS } = c.get('platform').settings;

  if (c.req.header('content-length') || c.req.header('transfer-encoding')) {
    const body = watchBody(incoming, STALL_SECONDS);
    const handled = next();
    if ((await Promise.race([body, handled])) === 'stalled') {
      hangUpAfterReply(c);
      c.header('Connection', 'close');
      return refusalReply(c, new Refusal('invalid', 'upload_stalled'), 408);
    }
    await handled;
    if (!incoming.complete) await holdReplyOpen(c, body);
  } else {
    await next();
  }
  outgoing.setTimeout(STALL_SECONDS * 1000);
};
