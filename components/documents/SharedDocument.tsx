import { useEffect, useEffectEvent } from 'react';

import { StateMessage } from '@/components/common/StateMessage';

/** A file that the app cannot show. It opens the share sheet once, and offers to again. */
export function SharedDocument({ onShare }: { onShare(): void }) {
  const share = useEffectEvent(onShare);
  useEffect(() => {
    share();
  }, []);

  return (
    <StateMessage
      icon="document-outline"
      title="No preview for this file"
      message="Open it in another app, or save it to your files."
      action={{ label: 'Open in another app', onPress: onShare }}
    />
  );
}
