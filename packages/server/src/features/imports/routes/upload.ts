import type { ImportAnswers } from '@tarazu/domain/imports';
import type { Caller, FormFields, HttpContext } from '#platform/http';
import type { SourceFile } from '../drafts';

import { MAX_IMPORT_BYTES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { allow, MAX_BODY_BYTES, withUploadedFile } from '#platform/http';

export { uploadBody } from '#platform/http';

export const allowUpload = allow('reporter', {
  maxBodyBytes: MAX_IMPORT_BYTES + MAX_BODY_BYTES,
  tooLarge: 'import_too_large',
  streamed: true,
});

export function withUpload<Result>(
  c: HttpContext,
  work: (file: SourceFile, fields: FormFields) => Promise<Result>,
): Promise<Result> {
  return withUploadedFile(c, (file, fields) => {
    if (!file) throw new Refusal('invalid', 'import_file_missing', { field: 'file' });
    return work({ path: file.path, name: file.name, authorId: c.var.user.id }, fields);
  });
}

export function requireRightToCreate(user: Caller, answers: ImportAnswers): void {
  if (answers.createMissing && user.staffRole !== 'admin') {
    throw new Refusal('forbidden', 'import_create_needs_admin', { field: 'createMissing' });
  }
}
