export { en } from './en';
export { hi } from './hi';
