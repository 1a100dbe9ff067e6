import type { AddressInfo } from 'node:net';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Message {
  to: string;
  text: string;
  subject?: string;
  /** The whole `sendsms` query. */
  sms?: Record<string, string>;
}

export interface Inbox {
  /** Newest first. */
  messages: Message[];
  /** The settings that send a server's mail and SMS here. */
  environment: Record<string, string>;
  codeFor(contact: string): string;
  close(): Promise<void>;
}

/** Catches mail over real SMTP, and SMS over Kannel's HTTP interface. */
export async function startInbox({
  smtpPort = 0,
  onMessage,
}: { smtpPort?: number; onMessage?(message: Message): void } = {}): Promise<Inbox> {
  const messages: Message[] = [];
  function keep(message: Message): void {
    messages.unshift(message);
    onMessage?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text = '' } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) keep({ to: address, subject, text });
      done();
    },
  }).on('error', () => {}); // A sender that is killed in mid-message.
  const gateway = createServer((request, response) => {
    const sms = Object.fromEntries(new URL(request.url!, 'http://localhost').searchParams);
    keep({ to: sms.to!, text: sms.text!, sms });
    response.writeHead(202).end('0: Accepted for delivery');
  });

  const listeners = [smtp.listen(smtpPort, '127.0.0.1'), gateway.listen(0, '127.0.0.1')];
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const [mailPort, smsPort] = listeners.map((listener) => (listener.address() as AddressInfo).port);

  return {
    messages,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
      MAIL_FROM: 'Tarazu <codes@tarazu.example>',
      SMS_URL: `http://127.0.0.1:${smsPort}/cgi-bin/sendsms`,
      SMS_USERNAME: 'tarazu',
      SMS_PASSWORD: 'inbox',
      SMS_SENDER: 'TARAZU',
    },
    codeFor(contact) {
      const code = messages.find(({ to }) => to === contact)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was sent to ${contact}`);
      return code;
    },
    async close() {
      gateway.close().closeAllConnections();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
