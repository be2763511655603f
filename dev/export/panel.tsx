import type { PanelProps } from '../workbench/controls';

export function ExportPanel(_: PanelProps) {
  return null;
}
