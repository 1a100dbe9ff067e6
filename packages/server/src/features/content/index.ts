import { createRouter } from '#platform/http';
import { analysisRoutes } from './analysisRoutes';
import { newsRoutes } from './newsRoutes';

export { findPublishedPost, listNews } from './news';
export { scoreForecastsJob } from './scoring';
export { eraseContentOf, exportContentOf, moveAnalysesToCommodity } from './upkeep';

export const contentRoutes = createRouter().route('/', newsRoutes).route('/', analysisRoutes);
