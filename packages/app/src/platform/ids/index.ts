/** Makes a random UUID. */
export { newId } from './newId';
