import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export interface PdfPage {
  heading: string;
  rows: [string, string][];
}

/** A booklet of two-column tables, each page marked as a sample. */
export async function booklet(title: string, pages: PdfPage[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const [font, bold] = [
    await pdf.embedFont(StandardFonts.Helvetica),
    await pdf.embedFont(StandardFonts.HelveticaBold),
  ];
  const [green, white, grey] = [rgb(0.04, 0.29, 0.21), rgb(1, 1, 1), rgb(0.33, 0.39, 0.48)];

  for (const [index, { heading, rows }] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A5);
    page.drawRectangle({ x: 0, y: 515, width: 420, height: 81, color: green });
    page.drawText(title, { x: 28, y: 562, size: 11, font, color: white });
    page.drawText(heading, { x: 28, y: 534, size: 20, font: bold, color: white });
    for (const [place, [name, detail]] of rows.entries()) {
      const y = 480 - place * 36;
      page.drawText(name, { x: 28, y, size: 13, font: bold });
      page.drawText(detail, { x: 240, y, size: 12, font, color: grey });
      page.drawRectangle({ x: 28, y: y - 13, width: 364, height: 0.4, color: grey });
    }
    page.drawText(`Exemple fictif, sans valeur clinique. Page ${index + 1}`, {
      x: 28,
      y: 24,
      size: 9,
      font,
      color: grey,
    });
  }
  return Buffer.from(await pdf.save());
}
