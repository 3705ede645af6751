import { isAxiosError } from 'axios';
import { useState } from 'react';

import { selectCurrentAccount } from '@/store/accountsSlice';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getPreview } from './phoneFrame';

const RETURN_CODES = ['R01', 'R02', 'R08'];

export function FundingControls() {
  const [message, setMessage] = useState('');

  async function returnPayment(returnCode: string) {
    const account = selectCurrentAccount(getPreview().runtime.deviceStore.getState());
    if (!account) return setMessage('Sign in first.');
    try {
      const body = { email: account.email, returnCode };
      const { data } = await devServer.post('/payment-returns', body);
      setMessage(`Returned a payment of ${data.merchantName}.`);
    } catch (error) {
      setMessage((isAxiosError(error) && error.response?.data?.detail) || String(error));
    }
  }

  return (
    <ControlSection title="A payment is returned">
      {RETURN_CODES.map((returnCode) => (
        <button key={returnCode} onClick={() => returnPayment(returnCode)}>
          {`Return with ${returnCode}`}
        </button>
      ))}
      <span role="status">{message}</span>
    </ControlSection>
  );
}
