import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { Action } from '@/core/watch/protocol';
import { isActionAllowed, type RideDisplay } from '../watch-display';
import type { WatchModel } from '../watch-model';

interface RideProps {
  model: WatchModel;
  ride: RideDisplay;
}

interface ControlsProps extends RideProps {
  showDataPages(): void;
  showFinishDialog(): void;
  showSettings(): void;
}

export function Controls({ model, ride, ...navigation }: ControlsProps) {
  const getActionProps = (action: Action) => ({
    disabled: !isActionAllowed(ride, action),
    onClick() {
      model.performAction(action);
      if (action !== 'pause') navigation.showDataPages();
    },
  });

  return (
    <div className="watch-controls">
      <ControlButton title="Lap" Icon={Timer} {...getActionProps('lap')} />
      {ride.isPaused ? (
        <ControlButton title="Resume" Icon={Play} tone="accent" {...getActionProps('resume')} />
      ) : (
        <ControlButton title="Pause" Icon={Pause} tone="accent" {...getActionProps('pause')} />
      )}
      <ControlButton
        title="Finish"
        Icon={Flag}
        tone="danger"
        onClick={navigation.showFinishDialog}
      />
      <ControlButton title="Settings" Icon={Settings} onClick={navigation.showSettings} />
    </div>
  );
}

interface ControlButtonProps {
  title: string;
  Icon: LucideIcon;
  tone?: 'accent' | 'danger';
  disabled?: boolean;
  onClick(): void;
}

function ControlButton({ title, Icon, tone, disabled, onClick }: ControlButtonProps) {
  return (
    <button disabled={disabled} onClick={onClick}>
      <span className={tone}>
        <Icon size={26} color="currentColor" />
      </span>
      {title}
    </button>
  );
}

export function FinishDialog({ model, ride, onBack }: RideProps & { onBack(): void }) {
  return (
    <div className="watch-stack">
      <h3>{ride.isShort ? 'Discard short ride?' : 'Finish this ride?'}</h3>
      <button className="watch-button primary" onClick={() => model.performAction('finish')}>
        Save ride
      </button>
      {ride.isShort && (
        <button className="watch-button danger" onClick={() => model.performAction('discard')}>
          Discard ride
        </button>
      )}
      <button className="watch-button" onClick={onBack}>
        Back to ride
      </button>
    </div>
  );
}
