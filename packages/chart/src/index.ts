export { loadChart } from './loadChart';
export type * from './types';
