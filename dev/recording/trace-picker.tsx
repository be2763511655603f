import { useEffect, useState } from 'react';
import type { Cancel } from '@/core/clock';
import { messageOf } from '@/core/errors';
import type { Services } from '@/root/services';
import type { StandInPhone } from '../phone';
import type { PanelProps } from '../workbench/controls';
import { playTrace } from './play-trace';
import { parseTrace, type TraceRow } from './trace-file';

interface LoadedTrace {
  name: string;
  minutes: number;
  unload: Cancel;
}

/** Each ride started from now on plays the trace, and pauses at its end. */
function playInEachRide(
  { store, recorder }: Services,
  phone: StandInPhone,
  rows: TraceRow[],
): Cancel {
  let stopPlaying: Cancel | null = null;
  const unsubscribe = store.sub(recorder.rideAtom, () => {
    stopPlaying?.();
    stopPlaying =
      store.get(recorder.rideAtom) &&
      playTrace({ recorder, phone }, rows, () => void recorder.pause());
  });
  return () => {
    unsubscribe();
    stopPlaying?.();
  };
}

export function TracePicker({ phone, services }: PanelProps) {
  const [trace, setTrace] = useState<LoadedTrace | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => trace?.unload, [trace]);

  async function load(file: File) {
    try {
      const rows = parseTrace(await file.text());
      const minutes = Math.ceil(rows.at(-1)!.tMs / 60_000);
      setTrace({ name: file.name, minutes, unload: playInEachRide(await services, phone, rows) });
      setFailure(null);
    } catch (error) {
      setFailure(`${file.name}: ${messageOf(error)}`);
    }
  }

  useEffect(() => {
    const listeners = new AbortController();
    const options = { signal: listeners.signal };
    function drop(event: DragEvent) {
      // Another panel's file field takes what is dropped on it.
      if (event.defaultPrevented || event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) void load(file);
    }
    addEventListener('dragover', (event) => event.preventDefault(), options);
    addEventListener('drop', drop, options);
    return () => listeners.abort();
  });

  return (
    <>
      <label>
        Trace file
        <input
          type="file"
          accept=".csv"
          style={{ width: 180 }}
          onChange={({ target }) => {
            if (target.files?.[0]) void load(target.files[0]);
            target.value = '';
          }}
        />
      </label>
      {failure && <p role="alert">{failure}</p>}
      {trace ? (
        <>
          <p>
            Start plays {trace.name} ({trace.minutes} min), and pauses at its end.
          </p>
          <button onClick={() => setTrace(null)}>Remove trace</button>
        </>
      ) : (
        <p>Or drop a .csv trace anywhere on this page.</p>
      )}
    </>
  );
}
