import { BasicsPanel } from '../basics/panel';
import { ExportPanel } from '../export/panel';
import { HealthPanel } from '../health/panel';
import { LockScreenPanel } from '../lock-screen/panel';
import { PagesPanel } from '../pages/panel';
import { ProPanel } from '../pro/panel';
import { RecordingPanel } from '../recording/panel';
import { RoutesPanel } from '../routes/panel';
import { SensorsPanel } from '../sensors/panel';
import { StravaPanel } from '../strava/panel';
import { VoicePanel } from '../voice/panel';
import { WatchPanel } from '../watch/panel';
import type { PanelProps } from './controls';

export function Panels(props: PanelProps) {
  return (
    <div className="panels">
      <WatchPanel {...props} />
      <BasicsPanel {...props} />
      <RecordingPanel {...props} />
      <SensorsPanel {...props} />
      <HealthPanel {...props} />
      <ProPanel {...props} />
      <StravaPanel {...props} />
      <RoutesPanel {...props} />
      <ExportPanel {...props} />
      <PagesPanel {...props} />
      <VoicePanel {...props} />
      <LockScreenPanel {...props} />
    </div>
  );
}
