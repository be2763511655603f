import type { CSSProperties } from 'react';
import { Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';

export function LockScreenPanel({ phone: { lockScreen } }: PanelProps) {
  const card = useKnob(lockScreen.card);
  return (
    <Panel title="Lock screen">
      <Toggle label="Live Activities allowed" knob={lockScreen.allowed} />
      {card ? (
        <>
          <figure aria-label="Live Activity" style={styles.card}>
            <figcaption>{card.paused ? 'Paused' : 'Recording'}</figcaption>
            <div style={styles.fields}>
              {card.fields.map(({ label, text, unit }, index) => (
                <div key={index}>
                  <div style={styles.small}>{label.toUpperCase()}</div>
                  <span style={styles.figure}>{text}</span> <span style={styles.small}>{unit}</span>
                </div>
              ))}
            </div>
          </figure>
          <button onClick={() => lockScreen.card.set(null)}>Swipe away</button>
        </>
      ) : (
        <p>No Live Activity. One starts with each ride.</p>
      )}
    </Panel>
  );
}

const styles = {
  card: { margin: 0, padding: 12, borderRadius: 16, background: '#000', color: '#fff' },
  fields: { display: 'flex', justifyContent: 'space-between', gap: 8, marginTop: 6 },
  small: { fontSize: 11, color: '#a6aab3' },
  figure: { font: '26px BarlowSemiCondensed_600SemiBold' },
} satisfies Record<string, CSSProperties>;
