import { useEffect } from 'react';
import { DEMO_LOOP, demoPlaceAt } from '../recording/demo-loop';
import { Panel, useKnob, type PanelProps } from '../workbench/controls';
import { routeGpx } from './route-gpx';

export function RoutesPanel({ phone: { routes } }: PanelProps) {
  const nextFile = useKnob(routes.nextFile);
  const lastNotificationTitle = useKnob(routes.notificationTitles).at(-1);
  useEffect(() => routes.dialog.set(openFileDialog), [routes]);
  return (
    <Panel title="Route files">
      <p>
        Import, on the Routes tab, {nextFile ? `picks ${nextFile.name}` : 'opens a file dialog'}.
      </p>
      <button onClick={() => routes.nextFile.set(nextFile ? null : demoLoopFile())}>
        {nextFile ? 'Use the file dialog' : 'Offer the demo loop'}
      </button>
      {lastNotificationTitle && <p>Last notification: {lastNotificationTitle}</p>}
    </Panel>
  );
}

function demoLoopFile(): File {
  const waypoints = [
    { ...demoPlaceAt(3000), name: 'Water' },
    { ...demoPlaceAt(8000), name: 'Café' },
  ];
  return new File([routeGpx('Demo loop', [DEMO_LOOP], waypoints)], 'demo-loop.gpx');
}

function openFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
