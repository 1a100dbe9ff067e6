import { expect, test } from 'vitest';

import { readSettings } from '.';

test('with nothing set, the server is embedded and on loopback', () => {
  const settings = readSettings({ DATABASE_URL: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PUBLIC_URL: 'http://localhost:3000' });
  expect(settings.DATABASE_URL).toBeUndefined();
});

test.each([
  [{ PORT: 'eighty' }, /^PORT: .*number/],
  [{ DATABASE_URL: 'mysql://db' }, /^DATABASE_URL: .*postgres:\/\//],
  [{ PUBLIC_URL: 'tarazu.example' }, /^PUBLIC_URL: .*https:\/\//],
  [{ PUBLIC_URL: 'https://tarazu.example/api' }, /^PUBLIC_URL: Must have no path/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM: Must be set when SMTP_URL is/],
])('%j stops the start with its name and the cause', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
