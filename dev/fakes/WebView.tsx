import type { WebViewProps } from '@/lib/adapters/webView';

/** The sandbox forbids scripts, as the phone's web view does. */
export function WebView({ label, html, height, onOpenLink }: WebViewProps) {
  function interceptLinks(frame: HTMLIFrameElement) {
    frame.contentDocument?.addEventListener('click', (event) => {
      event.preventDefault();
      const link = (event.target as Element).closest('a');
      if (link) onOpenLink(link.href);
    });
  }

  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={({ currentTarget }) => interceptLinks(currentTarget)}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
