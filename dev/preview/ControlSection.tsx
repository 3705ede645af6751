import type { ReactNode } from 'react';

export function ControlSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2 style={{ margin: '0 0 8px', fontSize: 13, color: '#4B5563' }}>{title}</h2>
      <div style={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8 }}>
        {children}
      </div>
    </section>
  );
}
