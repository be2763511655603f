import { Choice, Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';

const SPEEDS = { Stopped: 0, '1×': 1, '5×': 5, '20×': 20, '100×': 100, '500×': 500 };
const WIDTHS = { 'Small, 320 pt': 320, 'Medium, 390 pt': 390, 'Large, 430 pt': 430 };
const CLOCK_SHIFTS_MS = { Right: 0, 'An hour ahead': 3_600_000, 'An hour behind': -3_600_000 };

export function BasicsPanel({ phone, timeSpeed, screenWidth }: PanelProps) {
  const vibrations = useKnob(phone.basics.vibrations);
  const lastUrl = useKnob(phone.basics.openedUrls).at(-1);
  return (
    <Panel title="Phone">
      <Choice label="Time speed" knob={timeSpeed} options={SPEEDS} />
      <Choice label="Screen" knob={screenWidth} options={WIDTHS} />
      <Choice label="Clock" knob={phone.world.clockShiftMs} options={CLOCK_SHIFTS_MS} />
      <Toggle label="Unlocked" knob={phone.world.appActive} />
      <Toggle label="Online" knob={phone.world.online} />
      <Toggle label="Disk full" knob={phone.basics.diskFull} />
      <p>Vibrations: {vibrations.length}</p>
      {lastUrl && <p>Opened {lastUrl}</p>}
    </Panel>
  );
}
