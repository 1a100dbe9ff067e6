export { backgroundWork } from './backgroundWork';
