import { toByteArray } from 'base64-js';
import { AnnotationMode, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With its worker loaded here, pdf.js works on the page's own thread and fetches no script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  EventBus,
  PDFFindController,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { ViewerState } from './messages';

/** pdf.js's standard fonts and image decoders in base64, by file name. The build fills it in. */
declare const PDF_RESOURCES: Record<string, string>;

class InlineResources {
  async fetch({ filename }: { filename: string }) {
    return toByteArray(PDF_RESOURCES[filename] ?? '');
  }
}

/** Shows a PDF, drawing each page as it comes into view. */
export async function showPdf(
  file: Blob,
  container: HTMLDivElement,
  tell: (state: ViewerState) => void,
) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const findController = new PDFFindController({ eventBus, linkService });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController,
    removePageBorders: true,
    annotationMode: AnnotationMode.ENABLE,
  });
  linkService.setViewer(viewer);
  linkService.externalLinkEnabled = false;

  const tellMatches = ({ matchesCount }: { matchesCount: ViewerState['matches'] }) =>
    tell({ matches: matchesCount });
  eventBus.on('pagesinit', () => (viewer.currentScaleValue = 'page-width'));
  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
    tell({ page: pageNumber }),
  );
  eventBus.on('updatefindmatchescount', tellMatches);
  eventBus.on('updatefindcontrolstate', tellMatches);

  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    isEvalSupported: false,
    useWorkerFetch: false,
    useSystemFonts: false,
    StandardFontDataFactory: InlineResources,
    WasmFactory: InlineResources,
  }).promise;
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  tell({ page: 1, pages: pdf.numPages });

  return {
    zoom: (scaleFactor: number) => viewer.updateScale({ scaleFactor }),
    find: (query: string, step?: 'next' | 'previous') =>
      eventBus.dispatch('find', {
        query,
        type: step ? 'again' : '',
        findPrevious: step === 'previous',
        highlightAll: true,
      }),
  };
}
