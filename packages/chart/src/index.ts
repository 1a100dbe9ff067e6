export { loadChart } from './loadChart';
export type * from './props';
export type * from './types';
