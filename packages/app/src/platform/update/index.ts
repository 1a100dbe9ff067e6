/** Leads to the newest release: the store's page on a phone, and a reload in a browser. */
export { updateApp } from './updateApp';
