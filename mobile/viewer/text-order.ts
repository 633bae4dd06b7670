import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

type ContentItem = TextContent['items'][number];

export const isTextItem = (item: ContentItem): item is TextItem => 'str' in item;

/** Returns the coordinate of the centre of `item` along its baseline, which can be rotated. */
function getCentre({ transform: [cos, sin, , , x, y], width }: TextItem): number {
  return (x * cos + y * sin) / Math.hypot(cos, sin) + width / 2;
}

/** Sorts a line with Arabic from right to left. Each run of other items keeps its own order. */
function sortLine(line: TextItem[]): TextItem[] {
  if (!line.some((item) => item.dir === 'rtl')) return line;
  const runs: [TextItem, ...TextItem[]][] = [];
  for (const item of line) {
    const run = runs.at(-1);
    // A space or a vowel mark can lie anywhere, so it does not start a run.
    const isLeftToRightRun = run?.[0].dir === 'ltr' && /[^\s\p{M}]/u.test(run[0].str);
    if (isLeftToRightRun && item.dir === 'ltr') run.push(item);
    else runs.push([item]);
  }
  return runs.sort(([left], [right]) => getCentre(right) - getCentre(left)).flat();
}

/** Returns `items` in reading order. Line ends and marked-content items keep their indexes. */
export function sortTextItems(items: ContentItem[]): ContentItem[] {
  const lines: TextItem[][] = [[]];
  for (const item of items.filter(isTextItem)) {
    lines.at(-1)?.push(item);
    if (item.hasEOL) lines.push([]);
  }
  const sortedItems = lines.flatMap(sortLine).values();
  return items.map((item) =>
    isTextItem(item) ? { ...(sortedItems.next().value ?? item), hasEOL: item.hasEOL } : item,
  );
}

function createSortingStream(): TransformStream<TextContent, TextContent> {
  const content: TextContent = { items: [], styles: {}, lang: null };
  return new TransformStream({
    transform({ items, styles, lang }) {
      content.items.push(...items);
      Object.assign(content.styles, styles);
      content.lang ??= lang;
    },
    flush: (controller) => controller.enqueue({ ...content, items: sortTextItems(content.items) }),
  });
}

/**
 * Makes all pages stream their text in reading order. Chromium prints Arabic glyph by glyph from
 * the left, and pdf.js has no option to reorder it. Its search and its text layer both read
 * `streamTextContent`, so their offsets still agree.
 */
export function enableReadingOrder(anyPage: PDFPageProxy): void {
  const prototype: PDFPageProxy = Object.getPrototypeOf(anyPage);
  const { streamTextContent } = prototype;
  prototype.streamTextContent = function (options) {
    return streamTextContent.call(this, options).pipeThrough(createSortingStream());
  };
}
