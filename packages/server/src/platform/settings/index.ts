import type { Language } from '@tarazu/domain/format';

import { existsSync } from 'node:fs';
import path from 'node:path';

import { zipObject } from 'es-toolkit';
import * as z from 'zod';

import { LEGAL_DOCUMENTS } from '@tarazu/domain/accounts';
import { BASE_LANGUAGE, LANGUAGES } from '@tarazu/domain/format';
import { OperatorError } from '../operatorError';

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce
  .number({ error: ({ code }) => (code === 'invalid_type' ? 'Must be a whole number' : undefined) })
  .int()
  .min(0);
const dltId = z.string().regex(/^\d+$/).optional();

function address(...schemes: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `Must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    abort: true,
  });
}

function folderHolding(files: string[]): z.ZodString {
  const holdsAll = (folder: string): boolean => files.every((file) => existsSync(path.join(folder, file)));
  return z.string().refine(holdsAll, `Must be a folder that holds ${files.join(', ')}`);
}

type CodeTemplateSetting = `SMS_DLT_TEMPLATE_ID${'' | `_${Uppercase<Language>}`}`;

/** The sign-in SMS has a DLT template for each language. */
export function codeTemplateSetting(language: Language): CodeTemplateSetting {
  const suffix = language === BASE_LANGUAGE ? '' : `_${language.toUpperCase()}`;
  return `SMS_DLT_TEMPLATE_ID${suffix}` as CodeTemplateSetting;
}

const codeTemplates = zipObject(
  LANGUAGES.map(codeTemplateSetting),
  LANGUAGES.map(() => dltId),
);
const LEGAL_FILES = LEGAL_DOCUMENTS.flatMap((document) => LANGUAGES.map((language) => `${document}.${language}.md`));

const settingsSchema = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address('https', 'http')
    .refine((url) => new URL(url).pathname === '/', 'Must have no path')
    .optional(),
  TRUSTED_PROXIES: count.optional(),
  REQUESTS_PER_MINUTE: count.min(1).default(3000),
  REQUESTS_PER_ADDRESS: count.min(1).optional(),
  CODES_PER_ADDRESS: count.min(1).default(300),
  STALL_SECONDS: count.min(1).default(60),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'Must be a version, as in 1.2.0')
    .default('0.1.0'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  DATA_DIR: z.string().default('data'),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  DATABASE_POOL_SIZE: count.min(4).default(10),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: count.default(7),

  SMTP_URL: address('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().includes('@').optional(),

  SMS_URL: address('https', 'http').optional(),
  SMS_USERNAME: z.string().optional(),
  SMS_PASSWORD: z.string().optional(),
  SMS_SENDER: z.string().optional(),
  SMS_DLT_ENTITY_ID: dltId,
  ...codeTemplates,
  SMS_DLT_TEMPLATE_ID_INVITATION: dltId,
  SMS_DLT_TEMPLATE_ID_DEAL: dltId,

  S3_URL: address('https', 'http').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Must be SHA-256 fingerprints, as in AB:12:…')))
    .default([]),
  APPLE_TEAM_ID: z.string().length(10).optional(),

  OPERATOR_NAME: z.string().optional(),
  GRIEVANCE_CONTACT: z.string().optional(),
  // All or none, so that readers of one language never agree to other terms than readers of another.
  LEGAL_DIR: folderHolding(LEGAL_FILES).optional(),
});

type Environment = z.infer<typeof settingsSchema>;
export type Settings = Environment & { PUBLIC_URL: string; BACKUP_DIR: string };

const COMPANIONS: [keyof Environment, (keyof Environment)[]][] = [
  ['SMTP_URL', ['MAIL_FROM']],
  ['SMS_URL', ['SMS_USERNAME', 'SMS_PASSWORD', 'SMS_SENDER']],
  ['SMS_DLT_ENTITY_ID', ['SMS_DLT_TEMPLATE_ID']],
  ['S3_URL', ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
];

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = settingsSchema.safeParse(given, { error: z.locales.en().localeError });
  if (error) {
    throw new OperatorError(error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
  }

  for (const [name, companions] of COMPANIONS) {
    const missing = data[name] && companions.find((companion) => !data[companion]);
    if (missing) throw new OperatorError(`${missing}: Must be set when ${name} is`);
  }
  return {
    ...data,
    DATA_DIR: path.resolve(data.DATA_DIR),
    BACKUP_DIR: path.resolve(data.BACKUP_DIR ?? path.join(data.DATA_DIR, 'backups')),
    PUBLIC_URL: new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin,
  };
}
