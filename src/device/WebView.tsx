import { useRef, type ReactElement } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../types/deviceViews';

export function WebView({
  url,
  accessibilityLabel,
  returnUrlPrefix,
  onReturn,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const hasReturnedRef = useRef(false);

  function handleNavigation(navigation: { url: string }): void {
    if (hasReturnedRef.current || !navigation.url.startsWith(returnUrlPrefix)) return;
    hasReturnedRef.current = true;
    onReturn(navigation.url);
  }

  // Every other host is allowed, because 3-D Secure redirects to the card issuer's domains.
  function shouldStartLoad(request: { url: string }): boolean {
    handleNavigation(request);
    return !request.url.startsWith(returnUrlPrefix);
  }

  function handleError(): void {
    if (!hasReturnedRef.current) onError();
  }

  return (
    <NativeWebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      // The processor's cookies must not carry over to the next user of this phone.
      incognito
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android skips `onShouldStartLoadWithRequest` for POSTs and ignores its result after 250 ms.
      onNavigationStateChange={handleNavigation}
      onLoad={() => onLoad()}
      onError={handleError}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page explains itself, for example that the payment link has expired.
        if (nativeEvent.statusCode >= 500) handleError();
      }}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
    />
  );
}
