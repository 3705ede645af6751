import type { CSSProperties } from 'react';

import { AlertControls } from './AlertControls';
import { FundingControls } from './FundingControls';
import { InboxControls } from './InboxControls';
import { LockControls } from './LockControls';
import { NetworkControls } from './NetworkControls';
import { PHONE_FRAME_ID } from './phoneFrame';
import { SignInControls } from './SignInControls';
import { UserControls } from './UserControls';

/** The app in a frame of phone size, beside the control panel. */
export function PreviewPage() {
  return (
    <div style={styles.page}>
      <iframe id={PHONE_FRAME_ID} title="Tranche" src="/" style={styles.phone} />
      <aside style={styles.panel}>
        <SignInControls />
        <NetworkControls />
        <LockControls />
        <UserControls />
        <InboxControls />
        <FundingControls />
        <AlertControls />
      </aside>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: 32,
    padding: 24,
    overflow: 'auto',
    background: '#DCDFEB',
    color: '#111827',
    font: '14px system-ui, sans-serif',
  },
  phone: { width: 390, height: 844, border: 0, borderRadius: 24, background: '#FFFFFF' },
  panel: {
    display: 'grid',
    gap: 20,
    boxSizing: 'border-box',
    width: 400,
    maxHeight: 844,
    overflowY: 'auto',
    padding: 20,
    borderRadius: 16,
    background: '#FFFFFF',
  },
} satisfies Record<string, CSSProperties>;
