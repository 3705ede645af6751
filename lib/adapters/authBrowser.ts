export interface AuthBrowser {
  /** The address that ends the browser session. The server must list it in APP_REDIRECT_URLS. */
  getRedirectUrl(): string;
  /** Resolves to the redirect address with its query, or to null if the user closed the browser. */
  open(url: string): Promise<string | null>;
}
