import { useEffect, useRef, type ReactElement } from 'react';
import type { WebViewProps } from '../../../src/types/deviceViews';

/** A cross-origin frame hides its URL, so the dev server's return pages post it to their parent. */
interface NavigationMessage {
  type: 'navigated';
  url: string;
}

export function WebView(props: WebViewProps): ReactElement {
  const { url, accessibilityLabel, returnUrlPrefix, onReturn, onLoad, onError } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const hasReturnedRef = useRef(false);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<NavigationMessage | null>): void {
      if (source !== frameRef.current?.contentWindow || data?.type !== 'navigated') return;
      if (hasReturnedRef.current || !data.url.startsWith(returnUrlPrefix)) return;
      hasReturnedRef.current = true;
      onReturn(data.url);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrlPrefix, onReturn]);

  return (
    <iframe
      ref={frameRef}
      className="web-view"
      src={url}
      title={accessibilityLabel}
      // A frame fires `load` for the browser's error page too, and never fires `error`.
      onLoad={() => (navigator.onLine ? onLoad() : onError())}
    />
  );
}
