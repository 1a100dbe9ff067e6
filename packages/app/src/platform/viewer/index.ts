/** Shows a PDF or a picture, and fills its parent. To try again after an error, mount it anew. */
export { DocumentViewer } from './DocumentViewer';
