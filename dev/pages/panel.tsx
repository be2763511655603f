import type { PanelProps } from '../workbench/controls';

export function PagesPanel(_: PanelProps) {
  return null;
}
