import type { AppStatus } from '@/lib/adapters/appState';
import { createEmitter } from '@/lib/emitter';

export function createFakeAppState() {
  const { emit, subscribe } = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    subscribe,
    getStatus: () => currentStatus,
    setStatus(status: AppStatus) {
      currentStatus = status;
      emit(status);
    },
  };
}
