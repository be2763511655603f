import type { PanelProps } from '../workbench/controls';

export function RoutesPanel(_: PanelProps) {
  return null;
}
