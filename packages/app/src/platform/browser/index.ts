export { fetchFile } from './fetchFile';
