import type { PageSize, WordedPaper } from '@tarazu/domain/papers';

export type PdfMaker = (title: string, papers: WordedPaper[], size: PageSize) => Promise<Uint8Array<ArrayBuffer>>;
