/** Shows a static HTML document. It runs no script and navigates nowhere. */
export interface WebViewProps {
  label: string;
  html: string;
  height: number;
  onOpenLink(url: string): void;
}
