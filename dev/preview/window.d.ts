import type { FakeDevice } from '@/dev/fakes/device';
import type { Runtime } from '@/store/runtime';

declare global {
  interface Window {
    /** Lets the control panel and the end-to-end tests drive the fakes. */
    preview: { device: FakeDevice; runtime: Runtime };
  }
}
