import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
);

/** Prints `bodyHtml` from Chromium, which writes Arabic in visual order and presentation forms. */
export async function printPdf(browser, bodyHtml) {
  const page = await browser.newPage();
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  await page.setContent(
    `<style>@font-face { font-family: Plex; src: url(${fontUrl}) } body { font-family: Plex }</style>${bodyHtml}`,
  );
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ tagged: true });
  await page.close();
  return pdf;
}

export function printArabicList(browser, rowCount) {
  const row = '<tr><td>باراسيتامول 500 ملغ<td>Paracétamol 1 g<td>علاج الألم والحمّى</tr>';
  return printPdf(browser, `<p>Œstradiol</p><table dir="rtl">${row.repeat(rowCount)}</table>`);
}
