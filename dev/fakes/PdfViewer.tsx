import type * as PdfJs from 'pdfjs-dist';
import { type UIEvent, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PdfViewerProps } from '@/lib/adapters/pdfViewer';

const RENDER_SCALE = 2;

/** The dev server serves PDF.js, which keeps its 1.5 MB out of the preview's bundle. */
async function openPdf(uri: string) {
  const baseUrl = `${process.env.EXPO_PUBLIC_API_URL ?? ''}/dev/pdfjs`;
  const pdfJs: typeof PdfJs = await import(
    /* @metro-ignore */ `${baseUrl}/legacy/build/pdf.min.mjs`
  );
  pdfJs.GlobalWorkerOptions.workerSrc = `${baseUrl}/legacy/build/pdf.worker.min.mjs`;
  return pdfJs.getDocument({
    url: uri,
    standardFontDataUrl: `${baseUrl}/standard_fonts/`,
    wasmUrl: `${baseUrl}/wasm/`,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
  }).promise;
}

/** Draws the real file with PDF.js, in place of the phone's viewer. */
export function PdfViewer({ uri, zoom, backgroundColor, onPageChange, onFailure }: PdfViewerProps) {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const pageCount = pdf?.numPages ?? 0;

  const showPdf = useEffectEvent((loadedPdf: PdfJs.PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onPageChange(1, loadedPdf.numPages);
  });
  const reportFailure = useEffectEvent((error: Error) =>
    onFailure(error.name === 'PasswordException' ? 'password_protected' : 'damaged'),
  );
  useEffect(() => {
    openPdf(uri).then(showPdf, reportFailure);
  }, [uri]);

  function reportPage({ currentTarget }: UIEvent<HTMLElement>) {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    const scrolledShare = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(Math.round(scrolledShare * (pageCount - 1)) + 1, pageCount);
  }

  return (
    <div
      role="region"
      aria-label="Pages"
      tabIndex={0}
      onScroll={reportPage}
      style={{ flex: 1, overflow: 'auto', backgroundColor }}
    >
      <div style={{ display: 'grid', gap: 10, width: `${zoom * 100}%` }}>
        {pdf &&
          Array.from({ length: pageCount }, (_, index) => (
            <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />
          ))}
      </div>
    </div>
  );
}

/** The page's text becomes the canvas's label, once the page is drawn. */
function PdfPage({ pdf, pageNumber }: { pdf: PdfJs.PDFDocumentProxy; pageNumber: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    async function drawPage(canvas: HTMLCanvasElement) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      const { items } = await page.getTextContent();
      setText(items.map((item) => ('str' in item ? item.str : '')).join(' '));
    }
    if (canvasRef.current) drawPage(canvasRef.current);
  }, [pageNumber, pdf]);

  const label = `Page ${pageNumber}: ${text}`;
  return <canvas ref={canvasRef} role="img" aria-label={label} style={{ width: '100%' }} />;
}
