import { createContext, useContext } from 'react';

import type { Runtime } from '@/store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext.');
  return runtime;
}

export function useAdapters() {
  return useRuntime().adapters;
}
