import { useState } from 'react';

import { ROLE_LABELS } from '@/constants/roles';
import { api } from '@/services/api';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getCurrentAccount, getPreview } from './phoneFrame';
import { useControlAction } from './useControlAction';

/** Does what an admin does in the web workspace, to the user who is on the phone's screen. */
export function UserControls() {
  const [deactivatedEmail, setDeactivatedEmail] = useState<string>();
  const { message, runAction } = useControlAction();

  async function deactivateUser() {
    const { email } = getCurrentAccount();
    await devServer.patch(`/users/${email}`, { active: false });
    setDeactivatedEmail(email);
  }

  async function reactivateUser() {
    await devServer.patch(`/users/${deactivatedEmail}`, { active: true });
    setDeactivatedEmail(undefined);
  }

  async function expireSession() {
    const { id, email } = getCurrentAccount();
    const { client, store } = getPreview().runtime.accountManager.getResources(id);
    await devServer.post(`/users/${email}/idle`);
    // After 30 days the access token would have expired too.
    client.setAccessToken(undefined);
    store.dispatch(api.util.invalidateTags(['Profile']));
  }

  async function changeRole(role: string) {
    await devServer.patch(`/users/${getCurrentAccount().email}`, { role });
  }

  return (
    <ControlSection title="This user">
      <button onClick={() => runAction(deactivateUser)}>Deactivate this user</button>
      {deactivatedEmail && (
        <button onClick={() => runAction(reactivateUser)}>Reactivate {deactivatedEmail}</button>
      )}
      <button onClick={() => runAction(expireSession)}>30 days without use</button>
      <select
        aria-label="Change role"
        value=""
        onChange={({ target }) => runAction(() => changeRole(target.value))}
      >
        <option value="">Change role…</option>
        {Object.entries(ROLE_LABELS).map(([role, label]) => (
          <option key={role} value={role}>
            {label}
          </option>
        ))}
      </select>
      <output>{message}</output>
    </ControlSection>
  );
}
