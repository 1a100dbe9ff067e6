export { backgroundWork } from './backgroundWork';
export { stayAwake } from './stayAwake';
