import type { WebViewProps } from '@/lib/adapters/webView';

/** The document's own Content-Security-Policy forbids scripts. A sandbox would stall axe. */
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
      onLoad={({ currentTarget }) => interceptLinks(currentTarget)}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
