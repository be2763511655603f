import type { PanelProps } from '../workbench/controls';

export function LockScreenPanel(_: PanelProps) {
  return null;
}
