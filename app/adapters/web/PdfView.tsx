import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, LinkTarget, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfViewProps } from '../../src/fileCapabilities';

// The legacy build, since a cheap phone's browser is often years old.
GlobalWorkerOptions.workerSrc = new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url).href;
const worker = new PDFWorker();

/** What pdf.js fetches on demand: the decoders for scanned books, and the two fonts that no device has. */
const PARTS: Record<string, URL | undefined> = {
  'jbig2.wasm': new URL('pdfjs-dist/wasm/jbig2.wasm', import.meta.url),
  'openjpeg.wasm': new URL('pdfjs-dist/wasm/openjpeg.wasm', import.meta.url),
  'FoxitSymbol.pfb': new URL('pdfjs-dist/standard_fonts/FoxitSymbol.pfb', import.meta.url),
  'FoxitDingbats.pfb': new URL('pdfjs-dist/standard_fonts/FoxitDingbats.pfb', import.meta.url),
};

class BinaryDataFactory {
  async fetch({ filename }: { filename: string }) {
    const url = PARTS[filename];
    if (!url) throw new Error(`${filename} is not part of the app`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

function setZoom(viewer: PDFViewer, zoom: number) {
  viewer.currentScaleValue = 'auto';
  viewer.currentScale *= zoom;
}

/** pdf.js's own viewer, which draws only the pages in sight, and whose text can be selected and read aloud. */
export function PdfView({ uri, label, turnTo, zoom, onPage, onNeedsPage, onError }: PdfViewProps) {
  const element = useRef<HTMLDivElement>(null);
  const [ready, setReady] = useState<PDFViewer>();
  const reportPage = useEffectEvent((viewer: PDFViewer) =>
    onPage(viewer.currentPageNumber, viewer.pagesCount),
  );
  const needPage = useEffectEvent(onNeedsPage);
  const fail = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'password' : 'other'),
  );

  useEffect(() => {
    if (!element.current) return;
    const eventBus = new EventBus();
    const linkService = new PDFLinkService({ eventBus, externalLinkTarget: LinkTarget.BLANK });
    const viewer = new PDFViewer({
      container: element.current,
      eventBus,
      linkService,
      removePageBorders: true,
    });
    linkService.setViewer(viewer);
    eventBus.on('pagesinit', () => setReady(viewer));
    eventBus.on('updateviewarea', () => reportPage(viewer));
    eventBus.on('pagerendered', ({ error }: { error?: Error }) => error && fail(error));

    const loading = getDocument({
      url: uri,
      worker,
      BinaryDataFactory,
      useWorkerFetch: false,
      isEvalSupported: false,
    });
    const failUnlessClosed = (error: unknown) => !loading.destroyed && fail(error as Error);
    loading.promise.then((pdf) => {
      viewer.setDocument(pdf);
      linkService.setDocument(pdf);
      function fetchPage({ pageNumber }: { pageNumber: number }) {
        needPage(pageNumber);
        pdf.getPage(pageNumber).catch(failUnlessClosed);
      }
      eventBus.on('pagechanging', fetchPage);
      pdf.getDownloadInfo().then(() => eventBus.off('pagechanging', fetchPage), failUnlessClosed);
    }, failUnlessClosed);
    return () => {
      viewer.setDocument(null as never);
      void loading.destroy();
    };
  }, [uri]);

  useEffect(() => {
    if (!ready) return;
    setZoom(ready, zoom);
    const resizes = new ResizeObserver(() => ready.container.offsetParent && setZoom(ready, zoom));
    resizes.observe(ready.container, { box: 'border-box' });
    return () => resizes.disconnect();
  }, [ready, zoom]);
  useEffect(() => ready?.scrollPageIntoView({ pageNumber: turnTo.page }), [ready, turnTo]);

  return (
    <div
      ref={element}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div className="pdfViewer" />
    </div>
  );
}
