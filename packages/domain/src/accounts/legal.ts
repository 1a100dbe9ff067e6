import * as z from 'zod';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** Where a person without the app asks for their data to be deleted. */
export const DELETION_PAGE_PATH = '/delete-account';

export const legalSchema = z.object({
  terms: z.string().describe('Markdown'),
  privacy: z.string().describe('Markdown'),
  grievanceContact: z.string().nullable(),
});
export type Legal = z.infer<typeof legalSchema>;
