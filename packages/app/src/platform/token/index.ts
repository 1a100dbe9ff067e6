export { tokenStore } from './tokenStore';
