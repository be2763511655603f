import type { PanelProps } from '../workbench/controls';

export function ProPanel(_: PanelProps) {
  return null;
}
