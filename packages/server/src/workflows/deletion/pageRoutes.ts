// The app stores require that deletion can be asked for without the app. This page needs no script either.
import type { Language } from '@tarazu/domain/format';
import type { HttpContext } from '#platform/http';
import type { PageStep } from './page';

import * as z from 'zod';

import { codeProofSchema, contactInputSchema, DELETION_PAGE_PATH } from '@tarazu/domain/accounts';
import { languageOfTag } from '@tarazu/domain/format';
import { parseOrRefuse } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { findUserByContact, proveContact, sendCode } from '#features/accounts';
import { allow, clientAddress, createRouter, languageOf, route, statusOf } from '#platform/http';
import { requestDeletion } from './deletion';
import { renderPage } from './page';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'";

// The handler checks the fields itself, so that it can answer a mistake with the form.
const formSchema = z.object({ contact: z.string().default(''), code: z.string().optional() });
type PageForm = z.infer<typeof formSchema>;

const allowForm = allow('public', { maxBodyBytes: 4096 });
const webPage = { responses: { 200: { description: 'A web page' } } };

function pageLanguage(c: HttpContext): Language {
  return languageOfTag(c.req.query('language')) ?? languageOf(c);
}

async function showStep(c: HttpContext, step: PageStep, refusal?: Refusal): Promise<Response> {
  c.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  return c.html(await renderPage(pageLanguage(c), step, refusal), refusal ? statusOf(refusal) : 200);
}

async function takeStep(c: HttpContext, form: PageForm): Promise<PageStep> {
  const { platform } = c.var;
  if (form.code === undefined) {
    const { contact } = parseOrRefuse(contactInputSchema, form);
    await sendCode(platform, contact, pageLanguage(c), clientAddress(c));
    return { name: 'code', contact };
  }

  const proof = parseOrRefuse(codeProofSchema, form);
  await proveContact(platform, proof);
  const user = await findUserByContact(platform.db, proof.contact);
  if (!user) return { name: 'no_account', contact: proof.contact };
  return { name: 'requested', dueOn: (await requestDeletion(platform, user.id)).dueOn };
}

export const deletionPageRoutes = createRouter()
  .openapi(
    route('get', DELETION_PAGE_PATH, allowForm, {
      ...webPage,
      summary: 'The page for asking deletion without the app',
    }),
    (c) => showStep(c, { name: 'contact', contact: '' }),
  )
  .openapi(
    route('post', DELETION_PAGE_PATH, allowForm, {
      ...webPage,
      summary: 'That page’s form: first the contact, then the contact and its code',
      request: { body: { required: true, content: { 'application/x-www-form-urlencoded': { schema: formSchema } } } },
    }),
    async (c) => {
      const form = c.req.valid('form');
      try {
        return await showStep(c, await takeStep(c, form));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return showStep(c, { name: error.field === 'code' ? 'code' : 'contact', contact: form.contact }, error);
      }
    },
  );
