import { useSyncExternalStore, type ReactNode } from 'react';
import type { Knob } from '../memory';
import type { Workbench } from './workbench';

export type PanelProps = Workbench;

export function useKnob<T>(knob: Knob<T>): T {
  return useSyncExternalStore(knob.subscribe, knob.get);
}

export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, knob }: { label: string; knob: Knob<boolean> }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useKnob(knob)}
        onChange={(event) => knob.set(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<T> {
  label: string;
  knob: Knob<T>;
  /** Each label with its value. */
  options: Record<string, NoInfer<T>>;
}

export function Choice<T>({ label, knob, options }: ChoiceProps<T>) {
  const value = useKnob(knob);
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={names.find((name) => options[name] === value)}
        onChange={(event) => knob.set(options[event.target.value]!)}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
