import type { PanelProps } from '../workbench/controls';

export function WatchPanel(_: PanelProps) {
  return null;
}
