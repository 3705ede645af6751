/** `inactive` covers the app switcher and system prompts on iOS. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  getStatus(): AppStatus;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}
