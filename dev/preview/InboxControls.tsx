import { isNotAvailableError } from '@/lib/api/errors';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getCurrentAccount } from './phoneFrame';
import { useControlAction } from './useControlAction';

async function receiveBrokerReply() {
  try {
    const { data } = await devServer.post('/broker-replies', { email: getCurrentAccount().email });
    return `${data.senderName} answered the latest reply.`;
  } catch (error) {
    if (isNotAvailableError(error)) return 'Send a reply first.';
    throw error;
  }
}

export function InboxControls() {
  const { message, runAction } = useControlAction();
  return (
    <ControlSection title="Inbox">
      <button onClick={() => runAction(receiveBrokerReply)}>A broker replies</button>
      <output>{message}</output>
    </ControlSection>
  );
}
