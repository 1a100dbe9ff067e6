export { RisingView } from './RisingView';
