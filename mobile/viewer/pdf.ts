import './stream-iterator';
import { toByteArray } from 'base64-js';
import {
  AnnotationMode,
  getDocument,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// With its worker loaded here, pdf.js works on the page's own thread and fetches no script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  EventBus,
  PDFFindController,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { FileView } from './file-view';
import type { ViewerState } from './messages';
import { createSearchIndex, findMatches, type SearchIndex } from './search';
import { enableReadingOrder, isTextItem } from './text-order';

/** pdf.js's standard fonts and image decoders in base64, by file name. The build fills it in. */
declare const PDF_RESOURCES: Record<string, string>;

const FIT_WIDTH = 'page-width';

class InlineResources {
  async fetch({ filename }: { filename: string }) {
    return toByteArray(PDF_RESOURCES[filename] ?? '');
  }
}

class FoldingFindController extends PDFFindController {
  private searchIndexes: SearchIndex[] = [];

  override match(query: string, pageContent: string, pageIndex: number) {
    this.searchIndexes[pageIndex] ??= createSearchIndex(pageContent);
    return findMatches(this.searchIndexes[pageIndex], query);
  }
}

async function hasSearchableText(pdf: PDFDocumentProxy): Promise<boolean> {
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    if (items.some((item) => isTextItem(item) && /\p{L}/u.test(item.str))) return true;
  }
  return false;
}

/** Shows `file` at `initialPage`. Each page is rendered when it comes into view. */
export async function showPdf(
  file: Blob,
  container: HTMLDivElement,
  initialPage: number,
  postState: (state: ViewerState) => void,
): Promise<FileView> {
  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    isEvalSupported: false,
    useWorkerFetch: false,
    useSystemFonts: false,
    StandardFontDataFactory: InlineResources,
    WasmFactory: InlineResources,
  }).promise;
  enableReadingOrder(await pdf.getPage(1));

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController: new FoldingFindController({ eventBus, linkService }),
    removePageBorders: true,
    annotationMode: AnnotationMode.ENABLE,
  });
  linkService.setViewer(viewer);
  linkService.externalLinkEnabled = false;

  function fitWidth() {
    viewer.currentScaleValue = FIT_WIDTH;
  }
  function goToPage(page: number) {
    viewer.currentPageNumber = Math.min(page, pdf.numPages);
  }

  eventBus.on('pagesinit', () => {
    fitWidth();
    goToPage(initialPage);
    postState({ page: viewer.currentPageNumber, pageCount: pdf.numPages });
  });
  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
    postState({ page: pageNumber }),
  );
  for (const eventName of ['updatefindmatchescount', 'updatefindcontrolstate']) {
    eventBus.on(eventName, ({ matchesCount }: { matchesCount: ViewerState['matches'] }) =>
      postState({ matches: matchesCount }),
    );
  }
  eventBus.on('pagerendered', async () => postState({ hasText: await hasSearchableText(pdf) }), {
    once: true,
  });
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);

  return {
    fitWidth,
    goToPage,
    zoom: (scaleFactor) => viewer.updateScale({ scaleFactor }),
    find: (query, direction) =>
      eventBus.dispatch('find', {
        query,
        type: direction ? 'again' : '',
        findPrevious: direction === 'previous',
        highlightAll: true,
      }),
  };
}
