import * as z from 'zod';

import { LANGUAGES } from '../format';
import { idField, textField } from '../input';

const MAX_TITLE_LENGTH = 160;
const MAX_BODY_LENGTH = 20_000;

/** What staff type for a news post, an analysis note or a forecast alike. The body is Markdown. */
export const writingSchema = z.object({
  language: z.enum(LANGUAGES),
  title: textField(MAX_TITLE_LENGTH).min(1),
  body: textField(MAX_BODY_LENGTH).min(1),
});

export const sendingShape = {
  /** Chosen by the sender, so that sending again after a lost reply publishes nothing twice. */
  id: idField.optional(),
  /** The `editedAt` that the sender last saw. If there is a later edit, this one is refused. */
  seenEditedAt: z.iso.datetime().nullish(),
};

export const publishedShape = { published: z.boolean().optional() };

/** Lists carry the opening words in place of the body, which keeps them light on a slow network. */
export const teaserSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  title: z.string(),
  summary: z.string(),
  published: z.boolean(),
  publishedAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
});
export type Teaser = z.infer<typeof teaserSchema>;
