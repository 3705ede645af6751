import { isAxiosError } from 'axios';
import { useState } from 'react';

function getErrorText(error: unknown): string {
  return (isAxiosError(error) && error.response?.data?.detail) || (error as Error).message;
}

/** `message` is the text that the latest action resolved to, or its error. */
export function useControlAction() {
  const [message, setMessage] = useState('');

  async function runAction(action: () => Promise<string | void>) {
    setMessage((await action().catch(getErrorText)) ?? '');
  }

  return { message, runAction };
}
