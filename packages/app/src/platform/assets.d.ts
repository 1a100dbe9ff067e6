// The address of a file that Vite or esbuild ships beside the code.
declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*?url&no-inline' {
  const url: string;
  export default url;
}

// A script that Metro ships as a file, for a web view to run.
declare module '*.webscript' {
  const assetId: number;
  export default assetId;
}
