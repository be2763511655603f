import type { PanelProps } from '../workbench/controls';

export function RecordingPanel(_: PanelProps) {
  return null;
}
