// Metro turns an imported asset into its registry number.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
