/** Where the files that ship beside the server's code are. */
export interface Layout {
  migrations: string;
  webApp: string;
  databaseWorker: string;
  workbookWorker: string;
  outlookWorker: string;
}
