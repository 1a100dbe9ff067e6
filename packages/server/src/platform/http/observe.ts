import type { MiddlewareHandler } from 'hono';
import type { Platform } from '..';
import type { Metrics } from '../metrics';
import type { HttpEnv, RequestRules } from './context';

import { randomUUID } from 'node:crypto';

import { routePath } from 'hono/route';

/** A route that sends one of these itself overrides it. */
function defaultHeaders(publicUrl: string): [string, string][] {
  return Object.entries({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'Strict-Transport-Security': 'max-age=31536000' }),
  });
}

/** What every request gets: the platform, an id, security headers, a log line and a timing. */
export function observeRequests(platform: Platform, rules: RequestRules, metrics: Metrics): MiddlewareHandler<HttpEnv> {
  const headers = defaultHeaders(platform.settings.PUBLIC_URL);

  return async (c, next) => {
    const started = performance.now();
    const requestId = randomUUID();
    c.set('platform', platform);
    c.set('rules', rules);
    c.set('requestId', requestId);
    c.env.outgoing.setHeader('X-Request-Id', requestId);
    for (const [name, value] of headers) c.env.outgoing.setHeader(name, value);

    await next();

    // The route's pattern, never the address: queries and ids can name a person.
    const labels = { method: c.req.method, route: routePath(c), status: c.res.status };
    const ms = performance.now() - started;
    metrics.requestSeconds.observe(labels, ms / 1000);
    platform.log.info({ requestId, ...labels, ms: Math.round(ms) }, 'request');
  };
}
