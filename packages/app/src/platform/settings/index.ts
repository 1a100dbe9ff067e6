export { deviceLocale } from './deviceLocale';
/** The server's origin, with no slash at the end: `https://tarazu.example.in`. */
export { serverUrl } from './serverUrl';
