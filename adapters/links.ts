import * as Linking from 'expo-linking';

import type { Links } from '@/lib/adapters/links';

export const links: Links = {
  subscribe(listener) {
    function reportOnce(url: string | null) {
      if (!url) return;
      // The native module would otherwise return the URL again at the next mount.
      Linking.clearInitialURL();
      listener(url);
    }

    const subscription = Linking.addEventListener('url', ({ url }) => reportOnce(url));
    reportOnce(Linking.getLinkingURL());
    return () => subscription.remove();
  },
};
