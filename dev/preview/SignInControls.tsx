import { useEffect, useState } from 'react';

import accounts from '@/dev/accounts.json';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';

const POLL_INTERVAL_MS = 1000;

export function SignInControls() {
  const [latest, setLatest] = useState<{ email: string; code: string }>();

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await devServer.get('/codes').catch(() => undefined);
      setLatest(response?.data[0]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <ControlSection title="Latest sign-in code">
        <strong style={{ fontSize: 24, letterSpacing: 2 }}>{latest?.code ?? 'None yet'}</strong>
        {latest?.email}
      </ControlSection>
      <ControlSection title={`Logins (password ${accounts.password})`}>
        <table>
          <tbody>
            {accounts.workspaces.flatMap(({ users }) =>
              users.map(({ email, role }) => (
                <tr key={email}>
                  <td style={{ paddingRight: 16, userSelect: 'all' }}>{email}</td>
                  <td>{role}</td>
                </tr>
              )),
            )}
          </tbody>
        </table>
      </ControlSection>
    </>
  );
}
