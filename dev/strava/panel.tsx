import type { PanelProps } from '../workbench/controls';

export function StravaPanel(_: PanelProps) {
  return null;
}
