/** Metro gives an asset's number. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
