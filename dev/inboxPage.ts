import type { Server } from 'node:http';
import type { Inbox } from '@tarazu/server/test/inbox';

import { createServer } from 'node:http';

import { html } from 'hono/html';

import { LOGINS } from './logins';

export function createInboxPage({ messages }: Inbox, appUrl: string): Server {
  return createServer(async (_request, response) => {
    const page = await html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta http-equiv="refresh" content="5" />
        <title>Tarazu local inbox</title>
        <body style="font: 16px/1.6 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem">
          <h1>Local inbox</h1>
          <p>Mail and SMS from <a href="${appUrl}">${appUrl}</a> arrive here and go nowhere else.</p>
          ${messages.slice(0, 10).map(({ to, text }) => html`<p><b>${to}</b><br />${text}</p>`)}
          <h2>Test logins</h2>
          <ul>
            ${Object.values(LOGINS).map(({ contact, profile }) => html`<li><code>${contact}</code> ${profile.name}</li>`)}
          </ul>
        </body>
      </html>`;
    response.setHeader('Content-Type', 'text/html').end(page.toString());
  });
}
