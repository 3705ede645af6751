export interface Connectivity {
  /** Calls `listener` when the device's network changes. Returns a function that removes it. */
  subscribe(listener: () => void): () => void;
}
