// Apart from the writer, so that a screen which only passes a file on does not load Papa Parse.
export const CSV_MIME_TYPE = 'text/csv';
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
