import { createRouter } from '#platform/http';
import { changeRoutes } from './routes/changeRoutes';
import { deskRoutes } from './routes/deskRoutes';
import { readRoutes } from './routes/readRoutes';
import { referralRoutes } from './routes/referralRoutes';

export { readDay } from './cells/days';
export { examineFile } from './examine';
export { importFile, typedAnswersSchema } from './importFile';
export { openPriceSheets } from './priceSheets';
export { recoverImports, workOffImportsJob } from './saving/queue';
export { inImportTurn } from './saving/turn';
export { tidyAfterImportJob } from './saving/writeImport';
export { eraseImportsOf, forgetUploads, moveImportData, pruneImportsJob, separatePrices } from './upkeep';

export const importsRoutes = createRouter()
  .route('/', changeRoutes)
  .route('/', readRoutes)
  .route('/', deskRoutes)
  .route('/', referralRoutes);
