@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

body > div {
  position: absolute;
  inset: 0;
  overflow: auto;
}

body > div > img {
  display: block;
  width: 100%;
}

.textLayer .highlight {
  --highlight-bg-color: rgb(237 194 115 / 45%);
  --highlight-selected-bg-color: rgb(255 150 0 / 55%);
}
