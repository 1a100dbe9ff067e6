export { watchStorageJob } from './disks';
export { storageRoutes } from './routes';
