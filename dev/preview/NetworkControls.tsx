import { useEffect, useState } from 'react';

import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getPreview } from './phoneFrame';

const MODE_LABELS = { online: 'Online', slow: 'Slow (20 s)', offline: 'Offline' };

export function NetworkControls() {
  const [currentMode, setCurrentMode] = useState('online');

  useEffect(() => {
    void devServer.get('/network').then(({ data }) => setCurrentMode(data.mode));
  }, []);

  async function changeMode(mode: string) {
    setCurrentMode(mode);
    await devServer.put('/network', { mode });
    if (mode !== 'slow') getPreview().device.connectivity.emit();
  }

  return (
    <ControlSection title="Server">
      {Object.entries(MODE_LABELS).map(([mode, label]) => (
        <label key={mode}>
          <input type="radio" checked={mode === currentMode} onChange={() => changeMode(mode)} />
          {label}
        </label>
      ))}
    </ControlSection>
  );
}
