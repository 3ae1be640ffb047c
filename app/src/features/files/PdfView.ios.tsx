import { useEffect, useMemo, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { Download } from './download';
import { writeCopy } from './temporary-copies';

/** iOS draws a PDF itself, from a copy that lasts as long as this view. */
export function PdfView({ pdf }: { pdf: Download }): ReactNode {
  const copy = useMemo(() => writeCopy(pdf), [pdf]);
  useEffect(() => copy.remove, [copy]);
  const { uri } = copy.file;
  return (
    <WebView
      testID="pdf"
      incognito
      javaScriptEnabled={false}
      source={{ uri }}
      allowingReadAccessToURL={uri}
      originWhitelist={['file://*']}
    />
  );
}
