import { Choice, Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';
import type { Knob } from '../memory';
import { TracePicker } from './trace-picker';

const ROADS = { 'Hilly loop': 'loop', 'Straight and level': 'straight' } as const;
const PACES = {
  'Natural, with stops': 'natural',
  'Steady 16 km/h': 16 / 3.6,
  'Steady 30 km/h': 30 / 3.6,
  Walking: 1.4,
  Standing: 0,
} as const;
const SIGNALS = { Good: 'good', Weak: 'weak', Lost: 'lost' } as const;
const ANSWERS = { Allow: 'granted', Deny: 'denied' } as const;
const STATUSES = { 'Not asked': 'undetermined', Allowed: 'granted', Denied: 'denied' } as const;
const PERMISSIONS = [
  ['location', 'Location', { Approximate: 'limited' }],
  ['motion', 'Motion', {}],
  ['notifications', 'Notifications', {}],
] as const;

export function RecordingPanel(props: PanelProps) {
  return (
    <>
      <RidePanel {...props} />
      <PermissionsPanel {...props} />
    </>
  );
}

function RidePanel(props: PanelProps) {
  const { recording } = props.phone;
  const road = useKnob(recording.rider.road);
  const pace = useKnob(recording.rider.pace);
  const gpsPower = useKnob(recording.location.power);
  const barometer = useKnob(recording.barometerListener);
  const isKeptAwake = useKnob(recording.screenKeptAwake);
  const notification = useKnob(recording.notifications.shown).at(-1);
  const switchedOn = [
    gpsPower !== 'off' && `GPS (${gpsPower})`,
    barometer && 'barometer',
    isKeptAwake && 'keep-awake',
  ];

  return (
    <Panel title="Ride">
      <Choice
        label="Road"
        knob={recording.rider.road}
        options={Array.isArray(road) ? { ...ROADS, 'Given route': road } : ROADS}
      />
      <Choice
        label="Pace"
        knob={recording.rider.pace}
        options={
          typeof pace === 'number' && !Object.values(PACES).includes(pace)
            ? { ...PACES, [`Steady ${(pace * 3.6).toFixed(1)} km/h`]: pace }
            : PACES
        }
      />
      <Choice label="GPS signal" knob={recording.gpsSignal} options={SIGNALS} />
      <Toggle label="Barometer" knob={recording.barometerWorks} />
      <TracePicker {...props} />
      <p>Switched on: {switchedOn.filter(Boolean).join(', ') || 'nothing'}</p>
      {notification && (
        <p>
          Last notification: {notification.title}. {notification.body}
        </p>
      )}
    </Panel>
  );
}

function PermissionsPanel({ phone: { recording, world } }: PanelProps) {
  /** A rider leaves the app to change a permission, and the app looks again on their return. */
  const viaSystemSettings = <T,>(knob: Knob<T>): Knob<T> => ({
    ...knob,
    set(value) {
      world.appActive.set(false);
      knob.set(value);
      world.appActive.set(true);
    },
  });

  return (
    <Panel title="Permissions">
      {PERMISSIONS.flatMap(([name, label, more]) => [
        <Choice
          key={name}
          label={label}
          knob={viaSystemSettings(recording.permissions[name].status)}
          options={{ ...STATUSES, ...more }}
        />,
        <Choice
          key={`${name} prompt`}
          label={`${label} prompt`}
          knob={recording.permissions[name].answer}
          options={{ ...ANSWERS, ...more }}
        />,
      ])}
    </Panel>
  );
}
