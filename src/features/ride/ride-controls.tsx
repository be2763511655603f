import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useServices } from '../use-services';

const COMMANDS = {
  start: { label: 'Start', icon: Play, failure: 'Could not start the ride' },
  pause: { label: 'Pause', icon: Pause, failure: 'Could not pause the ride' },
  resume: { label: 'Resume', icon: Play, failure: 'Could not resume the ride' },
  lap: { label: 'Lap', icon: TimerReset, failure: 'Could not start a segment' },
  askToFinish: { label: 'Finish', icon: Flag, failure: 'Could not finish the ride' },
} satisfies Record<string, { label: string; icon: LucideIcon; failure: string }>;

interface Props {
  isIdle: boolean;
  isPaused: boolean;
  canStart: boolean;
}

export function RideControls({ isIdle, isPaused, canStart }: Props) {
  return (
    <View style={styles.controls}>
      {isIdle ? (
        <Control command="start" main disabled={!canStart} />
      ) : (
        <>
          <Control command="lap" />
          <Control command={isPaused ? 'resume' : 'pause'} main />
          <Control command="askToFinish" />
        </>
      )}
    </View>
  );
}

interface ControlProps {
  command: keyof typeof COMMANDS;
  main?: boolean;
  disabled?: boolean;
}

function Control({ command, main, disabled }: ControlProps) {
  const { recorder, notices, vibrate } = useServices();
  const { colors } = useTheme();
  const { label, icon, failure } = COMMANDS[command];
  const ink = main ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        vibrate('tap');
        recorder[command]().catch(notices.failure(failure));
      }}
      style={[
        styles.control,
        main && styles.main,
        { backgroundColor: main ? colors.accent : colors.fill },
      ]}
    >
      <Icon icon={icon} color={ink} size={main ? 24 : 20} />
      <Text variant={main ? 'heading' : 'strong'} color={ink} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  control: {
    flex: 1,
    height: touch.ride,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  main: { flex: 1.9, flexDirection: 'row', gap: space.sm },
});
