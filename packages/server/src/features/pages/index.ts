export { pagesRoutes } from './routes';
export { siteRoutes } from './siteRoutes';
export { eraseTradeLinksOf, exportTradeLinksOf } from './tradeLinks';
