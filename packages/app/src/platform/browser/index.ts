export { fetchFile } from './fetchFile';
export { isHandheld } from './isHandheld';
