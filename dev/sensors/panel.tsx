import { Choice, Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';

export function SensorsPanel({ phone: { sensors, recording } }: PanelProps) {
  const isScanning = useKnob(sensors.isScanning);
  const linkCount = useKnob(sensors.openLinkIds).length;
  const devices = Object.values(sensors.devices);

  function setTrainerSpeed(speedMps: number | null) {
    sensors.trainerSpeedMps.set(speedMps);
    recording.rider.pace.set(speedMps === null ? 'natural' : 0);
  }

  return (
    <Panel title="Sensors">
      <Toggle label="Bluetooth" knob={sensors.poweredOn} />
      <Choice
        label="Bluetooth permission"
        knob={sensors.permission.status}
        options={{ 'Not asked': 'undetermined', Allowed: 'granted', Denied: 'denied' }}
      />
      {devices.map(({ id, name, inRange }) => (
        <Toggle key={id} label={`${name} in range`} knob={inRange} />
      ))}
      <Choice
        label="Bike"
        knob={{ ...sensors.trainerSpeedMps, set: setTrainerSpeed }}
        options={{ 'On the road': null, 'Trainer, 36 km/h': 10 }}
      />
      <Choice
        label="Power"
        knob={sensors.power}
        options={{ Natural: 'natural', '200 W': 200, '350 W': 350, Coasting: 0 }}
      />
      <Choice
        label="Packet rate"
        knob={sensors.packetRateHz}
        options={{ '1 Hz': 1, '2 Hz': 2, '4 Hz': 4 }}
      />
      <Choice
        label="Sensor batteries"
        knob={sensors.batteryPercent}
        options={{ '80%': 80, '10%': 10 }}
      />
      <Choice
        label="Bluetooth fault"
        knob={sensors.fault}
        options={{
          None: 'none',
          'Scan fails': 'scan',
          'Connection fails': 'connect',
          'Discovery hangs': 'discovery',
          'Truncated packets': 'truncatedPackets',
        }}
      />
      <button onClick={() => devices.forEach((device) => device.resetCounters())}>
        Reset revolution counters
      </button>
      <p>
        Scanning: {isScanning ? 'yes' : 'no'} · Links: {linkCount}
      </p>
    </Panel>
  );
}
