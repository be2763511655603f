import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row, Section } from '@/ui/list';
import { ConfirmSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space, type ColorName } from '@/ui/theme';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import type { SensorConnection } from './connections';
import { describeSensor } from './describe-sensor';
import type { PairedSensor } from './paired-sensors';
import type { ConnectionStatus } from './platform';
import { SensorValues } from './sensor-values';
import { WheelSizeRows } from './wheel-size-rows';

const LOW_BATTERY_PERCENT = 15;

const STATUS_LABELS: Record<ConnectionStatus | 'disconnected', { text: string; color: ColorName }> =
  {
    connected: { text: 'Connected', color: 'success' },
    connecting: { text: 'Connecting… Wake it if it is asleep.', color: 'muted' },
    failed: {
      text: 'Cannot connect. Disconnect it from other devices.',
      color: 'danger',
    },
    disconnected: { text: 'Not connected', color: 'muted' },
  };

interface Props {
  sensor: PairedSensor;
  connection: SensorConnection | undefined;
}

export function PairedSensorCard({ sensor, connection }: Props) {
  const forget = useAction('Could not forget the sensor', useServices().sensors.forgetSensor);
  const [isConfirming, setConfirming] = useState(false);
  const { name, icon, readingHint } = describeSensor(sensor);
  const statusLabel = STATUS_LABELS[connection?.status ?? 'disconnected'];
  const isConnected = connection?.status === 'connected';

  function forgetSensor() {
    setConfirming(false);
    forget.run(sensor.id);
  }

  return (
    <View role="group" aria-label={name}>
      <Section>
        <View style={styles.header}>
          <Icon icon={icon} color={isConnected ? 'accent' : 'muted'} />
          <View style={styles.headerText}>
            <Text variant="strong">{name}</Text>
            <Text role="status" variant="caption" color={statusLabel.color}>
              {statusLabel.text}
              {isConnected && <BatteryLabel percent={connection.batteryPercent} />}
            </Text>
          </View>
          <IconButton
            label={`Forget ${name}`}
            icon={Trash}
            color="muted"
            onPress={() => setConfirming(true)}
          />
        </View>
        {isConnected && sensor.metrics.length === 0 && (
          <Row tint="muted" title="No readings yet" detail={readingHint} />
        )}
        {isConnected && sensor.metrics.length > 0 && (
          <SensorValues metrics={sensor.metrics} valuesAtom={connection.valuesAtom} />
        )}
        {sensor.metrics.includes('wheelSpeedMps') && <WheelSizeRows sensor={sensor} />}
      </Section>
      {isConfirming && (
        <ConfirmSheet
          title={`Forget ${name}?`}
          detail="It will stop connecting to this phone. Your rides keep its readings."
          action={{ label: 'Forget sensor', onPress: forgetSensor }}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

function BatteryLabel({ percent }: { percent: number | null }) {
  if (percent === null) return null;
  const isLow = percent <= LOW_BATTERY_PERCENT;
  return (
    <Text variant="caption" color={isLow ? 'danger' : 'muted'}>
      {` · ${isLow ? 'Low battery' : 'Battery'} ${percent}%`}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  headerText: { flex: 1, paddingLeft: space.md },
});
