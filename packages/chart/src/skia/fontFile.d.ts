/** Metro gives an asset's number, and Vite its address. */
declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}
