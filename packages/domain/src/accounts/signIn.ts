import * as z from 'zod';

import { textField, toLatinDigits } from '../input';
import { contactInputSchema } from './contact';
import { meSchema } from './profile';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

export const codeProofSchema = contactInputSchema.extend({
  code: textField(20)
    .min(1)
    .overwrite((typed) => toLatinDigits(typed).replace(/\s/g, '')),
});
export type CodeProof = z.infer<typeof codeProofSchema>;

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
