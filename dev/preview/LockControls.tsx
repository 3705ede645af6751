import { useState } from 'react';

import { type BiometricSettings, readBiometricSettings } from '@/dev/fakes/biometrics';

import { ControlSection } from './ControlSection';
import { getPreview, reactivateApp } from './phoneFrame';

const MINUTE_MS = 60_000;
/** Long enough to see what the app switcher would show. */
const BACKGROUND_DISPLAY_MS = 600;

const SENSOR_LABELS = { faceId: 'Face ID', touchId: 'Touch ID', fingerprint: 'Fingerprint' };
const RESULT_LABELS = {
  success: 'Match',
  failed: 'No match',
  cancelled: 'Canceled',
  unavailable: 'No passcode',
};

function sendToBackground(minuteCount: number) {
  const { appState, clock } = getPreview().device;
  appState.setStatus('background');
  clock.advanceTime(minuteCount * MINUTE_MS);
  setTimeout(() => appState.setStatus('active'), BACKGROUND_DISPLAY_MS);
}

export function LockControls() {
  const [settings, setSettings] = useState(() => readBiometricSettings(localStorage));

  function changeSettings(changes: Partial<BiometricSettings>) {
    getPreview().device.biometrics.configure(changes);
    setSettings({ ...settings, ...changes });
    reactivateApp();
  }

  function renderSelect(name: 'type' | 'result', label: string, labels: Record<string, string>) {
    return (
      <label>
        {label}{' '}
        <select
          value={settings[name] ?? ''}
          onChange={({ target }) => changeSettings({ [name]: target.value })}
        >
          {Object.entries(labels).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      </label>
    );
  }

  return (
    <ControlSection title="App lock">
      <button onClick={() => sendToBackground(1)}>Background for 1 minute</button>
      <button onClick={() => sendToBackground(6)}>Background for 6 minutes</button>
      {renderSelect('type', 'Sensor', SENSOR_LABELS)}
      {renderSelect('result', 'Biometric result', RESULT_LABELS)}
      <label>
        <input
          type="checkbox"
          checked={!settings.isEnrolled}
          onChange={({ target }) => changeSettings({ isEnrolled: !target.checked })}
        />
        Not enrolled
      </label>
    </ControlSection>
  );
}
