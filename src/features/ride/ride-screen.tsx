import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/ui/theme';
import { useSensorConnections } from '../sensors/use-sensor-connections';
import { useAtomInView } from '../use-atom-in-view';
import { useInView } from '../use-in-view';
import { useServices } from '../use-services';
import { FinishSheet } from './finish-sheet';
import { RideAlerts } from './ride-alerts';
import { RideControls } from './ride-controls';
import { RidePages } from './ride-pages';

export function RideScreen() {
  const { recorder, permissions } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inView = useInView();
  const isIdle = useAtomInView(recorder.stateAtom, inView) === 'idle';
  const isPaused = useAtomInView(recorder.isPausedAtom, inView);
  const isAskingToFinish = useAtomInView(recorder.isAskingToFinishAtom, inView);
  const hasLocation = useAtomInView(permissions.location.statusAtom, inView) === 'granted';

  const showsGps = inView && hasLocation;
  useEffect(() => (showsGps ? recorder.previewGps() : undefined), [showsGps, recorder]);
  useSensorConnections();

  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: colors.instrument, paddingTop: insets.top }]}
    >
      <RidePages
        inView={inView}
        paused={isPaused}
        alerts={<RideAlerts inView={inView} hasLocation={hasLocation} />}
      />
      <RideControls isIdle={isIdle} isPaused={isPaused} canStart={hasLocation} />
      {isAskingToFinish && <FinishSheet inView={inView} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
