import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Section } from '@/ui/list';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import { describeSensor } from './describe-sensor';
import type { DiscoveredSensor } from './platform';

const WAKE_HINT =
  'To wake a sensor, put on the strap, spin the wheel or turn the cranks. Disconnect it from other bike computers.';
const FAILURE_HINT = 'Turn Bluetooth off and on, then search again.';

export function NearbySensors() {
  const { sensors } = useServices();
  const { status, discovered, errorMessage } = useAtomValue(sensors.scanAtom);
  const paired = useAtomValue(sensors.pairedAtom);
  // A tapped row stays listed, so a second tap cannot pair the sensor that would move into its position.
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const isPaired = (sensorId: string) => paired.some(({ id }) => id === sensorId);
  const listed = discovered.filter(({ id }) => tappedIds.includes(id) || !isPaired(id));
  const isSearching = status === 'requestingPermission' || status === 'scanning';

  if (status === 'idle') {
    return (
      <Section>
        <Row icon={Search} tint="accent" title="Search for sensors" onPress={sensors.startScan} />
      </Section>
    );
  }
  return (
    <Section title="Nearby" note={status === 'failed' ? FAILURE_HINT : WAKE_HINT}>
      {listed.map((sensor) => (
        <NearbySensorRow
          key={sensor.id}
          sensor={sensor}
          isPaired={isPaired(sensor.id)}
          onTap={() => setTappedIds((ids) => [...ids, sensor.id])}
        />
      ))}
      {status === 'finished' && listed.length === 0 && <Row title="No new sensors found" />}
      {status === 'failed' && (
        <Row icon={CircleAlert} tint="danger" title="Could not search" detail={errorMessage} />
      )}
      {isSearching ? (
        <Row icon={Search} tint="muted" title="Searching…">
          <Spinner />
        </Row>
      ) : (
        <Row icon={Search} tint="accent" title="Search again" onPress={sensors.startScan} />
      )}
    </Section>
  );
}

interface NearbySensorRowProps {
  sensor: DiscoveredSensor;
  isPaired: boolean;
  onTap(): void;
}

function NearbySensorRow({ sensor, isPaired, onTap }: NearbySensorRowProps) {
  const { colors } = useTheme();
  const pair = useAction('Could not pair the sensor', useServices().sensors.pairSensor);
  const { name, typeName, icon } = describeSensor(sensor);

  function pairSensor() {
    onTap();
    pair.run(sensor);
  }

  return (
    <Row icon={icon} title={name} detail={typeName}>
      {isPaired ? (
        <View style={styles.control}>
          <Text color="muted">Paired</Text>
        </View>
      ) : (
        <Touchable
          aria-label={`Pair ${name}`}
          disabled={pair.busy}
          onPress={pairSensor}
          style={[styles.control, styles.pairButton, { backgroundColor: colors.accent }]}
        >
          <Text variant="strong" color="onAccent">
            Pair
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: touch.min, justifyContent: 'center' },
  pairButton: { paddingHorizontal: space.lg, borderRadius: radius.md },
});
