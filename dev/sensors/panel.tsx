import type { PanelProps } from '../workbench/controls';

export function SensorsPanel(_: PanelProps) {
  return null;
}
