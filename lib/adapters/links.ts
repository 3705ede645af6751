export interface Links {
  /** Reports the URL that launched the app, once, and then each URL that opens it. */
  subscribe(listener: (url: string) => void): () => void;
}
