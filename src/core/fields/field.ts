import type { CurrentValues, Totals } from '../ride/totals';
import type { Guidance } from '../route/route';
import type { FieldValue, Format } from './formats';
import type { FieldInputs } from './inputs';

export const SCOPES = ['ride', 'segment', 'previousSegment'] as const;
export type Scope = (typeof SCOPES)[number];

export interface Field {
  /** Short enough for half the width of a small phone. */
  label: string;
  /** The picker shows and searches this. */
  description: string;
  /** False for a value of this moment, which is the same in every scope. */
  scoped: boolean;
  widest: string;
  read(inputs: FieldInputs, scope: Scope): FieldValue;
}

function fieldOf<Source>(
  scoped: boolean,
  sourceIn: (inputs: FieldInputs, scope: Scope) => Source | null | undefined,
) {
  return <Value>(
    label: string,
    description: string,
    format: Format<Value>,
    pick: (source: Source, inputs: FieldInputs) => Value | null | undefined,
  ): Field => ({
    label,
    description,
    scoped,
    widest: format.widest,
    read(inputs, scope) {
      const source = sourceIn(inputs, scope);
      return format.show(source ? (pick(source, inputs) ?? null) : null, inputs);
    },
  });
}

export const total = fieldOf<Totals>(true, ({ live }, scope) => live?.[scope]);
export const current = fieldOf<CurrentValues>(false, ({ live }) => live?.now);
export const ahead = fieldOf<Guidance>(false, ({ guidance }) => guidance);
export const general = fieldOf<FieldInputs>(false, (inputs) => inputs);
