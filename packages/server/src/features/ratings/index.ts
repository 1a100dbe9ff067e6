export { eraseRatingsOf, exportRatingsAbout, exportRatingsOf } from './ratings';
export { ratingsRoutes } from './routes';
