import { useEffect, useState } from 'react';
import type { ActivityRings } from '@/core/activity-rings';
import { Choice, Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';
import { RootScreen } from './screens/root-screen';

export function WatchPanel({ phone: { watch }, services }: PanelProps) {
  const isPaired = useKnob(watch.paired);
  const model = useKnob(watch.app);
  const rings = useRings(services);
  if (!watch.platform.watchLink) return null;

  return (
    <Panel title="Watch">
      <div className="watch" role="group" aria-label="Watch screen">
        {!isPaired && <Launcher label="Pair a watch" onClick={() => watch.paired.set(true)} />}
        {isPaired && !model && (
          <Launcher label="Open app" onClick={() => watch.running.set(true)} />
        )}
        {isPaired && model && <RootScreen model={model} rings={rings} />}
      </div>
      {isPaired && (
        <>
          <Toggle label="Paired" knob={watch.paired} />
          <Toggle label="iPhone in reach" knob={watch.inRange} />
          <Toggle label="Watch app running" knob={watch.running} />
          <Choice
            label="Wrist heart rate"
            knob={watch.heartRate}
            options={{ 'Follows the hills': 'natural', '110 bpm': 110, '175 bpm': 175 }}
          />
        </>
      )}
    </Panel>
  );
}

function Launcher({ label, onClick }: { label: string; onClick(): void }) {
  return (
    <button className="watch-button watch-launcher" onClick={onClick}>
      {label}
    </button>
  );
}

/** The stand-in watch shares the phone's Health data. */
function useRings(services: PanelProps['services']): ActivityRings | null {
  const [rings, setRings] = useState<ActivityRings | null>(null);
  useEffect(() => {
    const subscription = services.then(
      ({ store, health }) => {
        const updateRings = () => setRings(store.get(health.ringsAtom));
        updateRings();
        return store.sub(health.ringsAtom, updateRings);
      },
      // The phone's screen reports a failed launch.
      () => undefined,
    );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [services]);
  return rings;
}
