export { eraseRatingsOf, exportRatingsOf } from './ratings';
export { ratingsRoutes } from './routes';
