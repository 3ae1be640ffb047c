import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components';
import { serverUrl } from '@/lib/api';
import { importServed } from '@/lib/import-served';
import type { Download } from './download';
import { NotShown } from './NotShown';
import { ZoomPane } from './ZoomPane';

const READER = '/readers/pdf';
const A4_SHAPE = 210 / 297;
// Safari refuses a larger canvas.
const MOST_PIXELS = 16e6;

async function startReading(bytes: Uint8Array): Promise<PDFDocumentLoadingTask> {
  const pdfjs = await importServed<typeof import('pdfjs-dist')>(`${READER}/pdf.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = serverUrl(`${READER}/worker.mjs`);
  return pdfjs.getDocument({
    // The worker takes over the buffer that it is given.
    data: bytes.slice(),
    isEvalSupported: false,
    cMapUrl: serverUrl(`${READER}/cmaps/`),
    standardFontDataUrl: serverUrl(`${READER}/fonts/`),
    wasmUrl: serverUrl(`${READER}/wasm/`),
  });
}

interface PageProps {
  document: PDFDocumentProxy;
  number: number;
  width: number;
}

async function drawPage({ document, number, width }: PageProps): Promise<HTMLCanvasElement> {
  const page = await document.getPage(number);
  const natural = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * window.devicePixelRatio) / natural.width,
    Math.sqrt(MOST_PIXELS / (natural.width * natural.height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = window.document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display: block; width: 100%';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Drawn only while it is on screen, so that a long PDF takes no more memory than a short one. */
function Page({ document, number, width, onFault }: PageProps & { onFault(): void }): ReactNode {
  const { t } = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const [shape, setShape] = useState(A4_SHAPE);

  useEffect(() => {
    const box = frame.current;
    if (!box || width === 0) return;
    let isWanted = false;
    const watcher = new IntersectionObserver((entries) => {
      isWanted = entries.at(-1)?.isIntersecting ?? false;
      if (!isWanted) return box.replaceChildren();
      drawPage({ document, number, width }).then(
        (canvas) => {
          setShape(canvas.width / canvas.height);
          if (isWanted) box.replaceChildren(canvas);
        },
        () => isWanted && onFault(),
      );
    });
    watcher.observe(box);
    return () => {
      isWanted = false;
      watcher.disconnect();
    };
  }, [document, number, width, onFault]);

  const label = t('files.page', { page: number, pages: document.numPages });
  return <div ref={frame} role="img" aria-label={label} style={{ width, aspectRatio: shape }} />;
}

export function PdfView({ pdf }: { pdf: Download }): ReactNode {
  const [document, setDocument] = useState<PDFDocumentProxy | 'failed'>();
  const [tries, setTries] = useState(0);
  const fail = useCallback(() => setDocument('failed'), []);

  useEffect(() => {
    const reading = startReading(pdf.bytes);
    reading.then((task) => task.promise).then(setDocument, fail);
    return () => void reading.then((task) => task.destroy()).catch(() => undefined);
  }, [pdf, tries, fail]);

  if (!document) return <Skeleton cards={1} />;
  if (document === 'failed') return <NotShown onRetry={() => setTries(tries + 1)} />;
  return (
    <ZoomPane>
      {({ width }) => (
        <View className="gap-2 pb-20">
          {Array.from({ length: document.numPages }, (_, index) => (
            <Page key={index} document={document} number={index + 1} width={width} onFault={fail} />
          ))}
        </View>
      )}
    </ZoomPane>
  );
}
