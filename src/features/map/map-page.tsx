import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { FieldStrip } from '../pages/field-strip';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';
import { FollowingMap } from './following-map';

export const MapPage = memo(function MapPage({ inView }: { inView: boolean }) {
  const { colors } = useTheme();
  const hasRoute = useAtomInView(useServices().routes.activeRouteAtom, inView) !== null;
  const [size, onLayout] = useSize();
  // The map loads when it is first looked at, then stays, idle, so that a swipe back finds it drawn.
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);

  return (
    <View style={styles.fill}>
      <FieldStrip types={['speed', hasRoute ? 'distanceLeft' : 'distance']} inView={inView} />
      <View onLayout={onLayout} style={[styles.fill, { backgroundColor: colors.fill }]}>
        {seen && size && <FollowingMap size={size} inView={inView} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
