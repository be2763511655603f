import { Choice, Panel, type PanelProps } from '../workbench/controls';

const LEVELS = { '100%': 1, '80%': 0.8, '15%': 0.15, Unknown: -1 };

export function PagesPanel({ phone }: PanelProps) {
  return (
    <Panel title="Battery">
      <Choice label="Charge" knob={phone.pages.batteryLevel} options={LEVELS} />
      <p>The Battery field reads it once a minute.</p>
    </Panel>
  );
}
