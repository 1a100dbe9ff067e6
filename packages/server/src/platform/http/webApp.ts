import type { HttpEnv } from './context';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// pdf.js decodes scans in WebAssembly, and react-native-web writes its styles inline.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

function cachingOf(path: string): string {
  // Assets are named by their content, so they never change.
  if (path.startsWith('/app/assets/')) return 'public, max-age=31536000, immutable';
  // A browser looks the icon up again at each change of address.
  return path === '/app/icon.svg' ? 'public, max-age=86400' : 'no-cache';
}

export function webAppRoutes(root: string): Hono<HttpEnv> {
  return (
    new Hono<HttpEnv>()
      .get('/', (c) => c.redirect('/app/'))
      .get('/app', (c) => c.redirect('/app/'))
      .use('/app/*', async (c, next) => {
        await next();
        c.env.outgoing.setHeader('Cache-Control', c.res.ok ? cachingOf(c.req.path) : 'no-cache');
        // A script runs under its page's policy.
        if (c.req.header('sec-fetch-dest') === 'script') return;
        c.env.outgoing.setHeader('Accept-CH', 'Sec-CH-UA-Model');
        c.env.outgoing.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      })
      .get(
        '/app/*',
        serveStatic({ root, precompressed: true, rewriteRequestPath: (path) => path.slice('/app'.length) }),
      )
      .get('/app/assets/*', (c) => c.notFound())
      // Any other address is a screen.
      .get('/app/*', serveStatic({ root, path: 'index.html' }))
  );
}
