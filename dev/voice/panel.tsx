import type { PanelProps } from '../workbench/controls';

export function VoicePanel(_: PanelProps) {
  return null;
}
