import type { Legal, LegalDocument } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';
import type { Settings } from '#platform/settings';

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { DELETION_PAGE_PATH, legalSchema } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { translator } from '@tarazu/domain/languages';
import { allow, createRouter, jsonReply, languageOf, route } from '#platform/http';

export function operatorOf({ OPERATOR_NAME }: Settings): string {
  return OPERATOR_NAME ?? 'Tarazu';
}

export function grievanceContactOf({ GRIEVANCE_CONTACT, MAIL_FROM }: Settings): string | null {
  const sendingAddress = MAIL_FROM?.match(/[^\s<]+@[^\s>]+/)?.[0];
  return GRIEVANCE_CONTACT ?? sendingAddress ?? null;
}

async function readDocument(settings: Settings, document: LegalDocument, language: Language): Promise<string> {
  const { LEGAL_DIR, PUBLIC_URL } = settings;
  if (LEGAL_DIR) return new TextDecoder().decode(await readFile(path.join(LEGAL_DIR, `${document}.${language}.md`)));
  return translator(language)(`legal.${document}`, {
    operator: operatorOf(settings),
    deletionUrl: PUBLIC_URL + DELETION_PAGE_PATH,
  });
}

export async function readLegal(settings: Settings, language: Language): Promise<Legal> {
  return {
    terms: await readDocument(settings, 'terms', language),
    privacy: await readDocument(settings, 'privacy', language),
    grievanceContact: grievanceContactOf(settings),
  };
}

export const legalRoutes = createRouter().openapi(
  route('get', '/legal', allow('public'), {
    summary: 'The terms, the privacy notice and the grievance contact',
    request: { query: z.object({ language: z.enum(LANGUAGES).optional() }) },
    responses: jsonReply(legalSchema),
  }),
  async (c) => c.json(await readLegal(c.var.platform.settings, c.req.valid('query').language ?? languageOf(c)), 200),
);
