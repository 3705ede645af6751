import { useState } from 'react';

import { selectCurrentAccount } from '@/store/accountsSlice';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getPreview } from './phoneFrame';

export function InboxControls() {
  const [outcome, setOutcome] = useState('');

  async function receiveBrokerReply() {
    const account = selectCurrentAccount(getPreview().runtime.deviceStore.getState());
    if (!account) return setOutcome('Sign in first.');
    try {
      const { data } = await devServer.post('/broker-replies', { email: account.email });
      setOutcome(`${data.senderName} answered the latest reply.`);
    } catch {
      setOutcome('Send a reply first.');
    }
  }

  return (
    <ControlSection title="Inbox">
      <button onClick={receiveBrokerReply}>A broker replies</button>
      <output>{outcome}</output>
    </ControlSection>
  );
}
