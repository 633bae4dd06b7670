// Metro turns an imported asset into its registry number.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
