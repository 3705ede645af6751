import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '@/lib/adapters/webView';

const DOCUMENT_URL = 'about:blank';

export function WebView({ label, html, height, onOpenLink }: WebViewProps) {
  function interceptNavigation({ url }: { url: string }) {
    if (url === DOCUMENT_URL) return true;
    onOpenLink(url);
    return false;
  }

  return (
    <NativeWebView
      aria-label={label}
      source={{ html }}
      // The library itself opens any URL outside this list, without asking the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={interceptNavigation}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      bounces={false}
      textZoom={100}
      containerStyle={{ flex: 0, height }}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
