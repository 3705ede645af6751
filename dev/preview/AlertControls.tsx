import { type CSSProperties, useEffect, useState } from 'react';

import type { ShownAlert } from '@/dev/fakes/notificationDisplay';
import type { AlertPermission } from '@/lib/adapters/notificationDisplay';

import { ControlSection } from './ControlSection';
import { findPreview, getPhoneFrame, getPreview, reactivateApp } from './phoneFrame';

const POLL_INTERVAL_MS = 300;
const PERMISSIONS: AlertPermission[] = ['undetermined', 'granted', 'denied'];

function readDevice() {
  const device = findPreview()?.device;
  const display = device?.notificationDisplay.getState();
  return { alerts: display?.alerts ?? [], permission: display?.permission };
}

export function AlertControls() {
  const [{ alerts, permission }, setDevice] = useState(readDevice);
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => setDevice(readDevice()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function changeLock(locked: boolean) {
    setIsLocked(locked);
    getPhoneFrame().inert = locked;
    getPhoneFrame().style.filter = locked ? 'brightness(0)' : '';
    getPreview().device.appState.setStatus(locked ? 'background' : 'active');
  }

  function tapAlert(alert: ShownAlert, isColdStart: boolean) {
    getPreview().device.notificationDisplay.tap(alert, { isColdStart });
    if (isLocked) changeLock(false);
    if (isColdStart) getPhoneFrame().contentWindow?.location.reload();
  }

  function changePermission(newPermission: AlertPermission) {
    getPreview().device.notificationDisplay.configure({ permission: newPermission });
    setDevice(readDevice());
    reactivateApp();
  }

  return (
    <>
      <ControlSection title="Alerts">
        <label>
          <input
            type="checkbox"
            checked={isLocked}
            onChange={({ target }) => changeLock(target.checked)}
          />
          Device locked
        </label>
        <label>
          Permission{' '}
          <select
            value={permission}
            onChange={({ target }) => changePermission(target.value as AlertPermission)}
          >
            {PERMISSIONS.map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {alerts.length === 0 && <div style={styles.row}>No alerts</div>}
        {alerts.map((alert) => (
          <div key={alert.data.notificationId} style={styles.row}>
            <button onClick={() => tapAlert(alert, false)} style={styles.alert}>
              <strong>Tranche</strong>
              <br />
              {alert.text}
            </button>
            <button onClick={() => tapAlert(alert, true)}>Tap from a cold start</button>
          </div>
        ))}
      </ControlSection>
      <ControlSection title="Link">
        <form
          action={(form) => getPreview().device.links.emit(String(form.get('url')).trim())}
          style={styles.row}
        >
          <input
            name="url"
            aria-label="Link"
            placeholder="tranche://deals/ID"
            style={{ flex: 1 }}
          />
          <button>Open link</button>
        </form>
      </ControlSection>
    </>
  );
}

const styles = {
  row: { display: 'flex', gap: 8, width: '100%' },
  alert: {
    flex: '0 0 230px',
    padding: '8px 12px',
    border: 0,
    borderRadius: 12,
    background: '#EEF0F7',
    textAlign: 'left',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
