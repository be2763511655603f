import type { PanelProps } from '../workbench/controls';

export function HealthPanel(_: PanelProps) {
  return null;
}
