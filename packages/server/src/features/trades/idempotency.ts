import * as z from 'zod';

import { textField } from '@tarazu/domain/input';

export const idempotencyHeaders = z.object({
  'idempotency-key': textField(200).min(1).optional().describe('A retry with the same key returns the first result.'),
});
