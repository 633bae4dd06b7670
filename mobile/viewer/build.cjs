const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const pdfjs = path.dirname(require.resolve('pdfjs-dist/package.json'));
const target = path.join(__dirname, 'viewer.html');

// A document can make the page fetch nothing.
const policy =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src blob: data:; font-src data:";

// ES5, so that it also runs in a web view that cannot parse or run the module script.
const startupCheck = `addEventListener('load', function () {
  if (!window.isViewerStarted) ReactNativeWebView.postMessage('{"phase":"unsupported"}');
});`;

const readResources = (directory, pattern) =>
  readdirSync(path.join(pdfjs, directory))
    .filter((name) => pattern.test(name))
    .map((name) => [name, readFileSync(path.join(pdfjs, directory, name), 'base64')]);

/** Writes the document viewer as one self-contained page, which the app ships as an asset. */
module.exports = function buildViewer() {
  const resources = [
    ...readResources('standard_fonts', /\.(pfb|ttf)$/),
    ...readResources('wasm', /^(jbig2|openjpeg)\.wasm$/),
  ];
  const [script, style] = buildSync({
    entryPoints: ['page.ts', 'page.css'].map((name) => path.join(__dirname, name)),
    outdir: __dirname,
    write: false,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari16.4', 'chrome110'],
    loader: { '.svg': 'empty', '.gif': 'empty' },
    define: { PDF_RESOURCES: JSON.stringify(Object.fromEntries(resources)) },
  }).outputFiles.map((file) => file.text);

  const page = `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>${style}</style><div tabindex="0"><div class="pdfViewer"></div></div>
<script>${startupCheck}</script><script type="module">${script}</script>`;
  if (!existsSync(target) || readFileSync(target, 'utf8') !== page) writeFileSync(target, page);
};
