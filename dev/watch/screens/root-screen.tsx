import Play from 'lucide-react-native/icons/play';
import { useState, type CSSProperties } from 'react';
import type { ActivityRings } from '@/core/activity-rings';
import { useKnob } from '../../workbench/controls';
import { describeRide, getStartHint } from '../watch-display';
import type { WatchModel } from '../watch-model';
import { RideScreen } from './ride-screen';
import { SettingsScreen } from './settings-screen';

// The screens in this directory mirror the views in targets/watch/Views.

export function RootScreen({ model, rings }: { model: WatchModel; rings: ActivityRings | null }) {
  useKnob(model.revision);
  const [isShowingSettings, setShowingSettings] = useState(false);
  const showSettings = () => setShowingSettings(true);
  const ride = describeRide(model);
  const style = { '--accent': model.preferences.getSetup().accent } as CSSProperties;

  return (
    <>
      <div className="watch-screen" style={style} hidden={isShowingSettings}>
        {ride ? (
          <RideScreen model={model} ride={ride} rings={rings} showSettings={showSettings} />
        ) : (
          <StartScreen model={model} showSettings={showSettings} />
        )}
      </div>
      {isShowingSettings && (
        <div className="watch-screen" style={style}>
          <SettingsScreen model={model} onBack={() => setShowingSettings(false)} />
        </div>
      )}
    </>
  );
}

function StartScreen({ model, showSettings }: { model: WatchModel; showSettings(): void }) {
  return (
    <div className="watch-stack">
      <button className="watch-button primary large" onClick={() => model.startRide(true)}>
        <Play size={20} color="black" fill="black" />
        Start
      </button>
      <span className="watch-caption">{getStartHint(model)}</span>
      {model.connection.isReachable && (
        <button className="watch-button" onClick={() => model.startRide(false)}>
          Start without iPhone
        </button>
      )}
      <button className="watch-button" onClick={showSettings}>
        Settings
      </button>
    </div>
  );
}
