import { useEffect } from 'react';
import { formatNumber } from '@/core/units';
import { Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';
import type { ReceivedFile } from './stand-ins';

export function ExportPanel({ phone }: PanelProps) {
  const { lastShared, cacheFull } = phone.exports;
  const file = useKnob(lastShared);
  useEffect(() => lastShared.subscribe((shared) => shared && download(shared)), [lastShared]);
  return (
    <Panel title="Share sheet">
      <Toggle label="No room for files" knob={cacheFull} />
      <p>
        {file
          ? `Shared ${file.name}, ${formatNumber(file.bytes.length)} bytes`
          : 'A shared file arrives as a download.'}
      </p>
    </Panel>
  );
}

function download({ name, mimeType, bytes }: ReceivedFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
