import * as z from 'zod';

import { LANGUAGES } from '../format';
import { pageQuerySchema } from '../input';
import { publishedShape, sendingShape, teaserSchema, writingSchema } from './writing';

export const NEWS_CATEGORIES = ['updates', 'policy', 'sentiment'] as const;

const category = z.enum(NEWS_CATEGORIES);
const postFields = writingSchema.extend({ category });

export const newPostSchema = postFields.extend(sendingShape);
export type NewPost = z.infer<typeof newPostSchema>;

export const postChangeSchema = postFields.partial().extend(publishedShape);
export type PostChange = z.infer<typeof postChangeSchema>;

export const newsQuerySchema = pageQuerySchema.extend({
  category: category.optional(),
  /** The language whose posts come first. It is the reader's own unless given. */
  language: z.enum(LANGUAGES).optional(),
});
export type NewsQuery = z.infer<typeof newsQuerySchema>;

export const postTeaserSchema = teaserSchema.extend({ category });
export type PostTeaser = z.infer<typeof postTeaserSchema>;

export const postSchema = postTeaserSchema.extend({ body: z.string(), authorId: z.string().nullable() });
export type Post = z.infer<typeof postSchema>;
