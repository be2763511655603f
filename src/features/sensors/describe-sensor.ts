import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Zap from 'lucide-react-native/icons/zap';
import type { SensorProfile } from '@/core/sensors/profiles';
import type { DiscoveredSensor } from './platform';

const SENSOR_TYPES: Record<SensorProfile | 'unknown', { typeName: string; icon: LucideIcon }> = {
  power: { typeName: 'Power meter', icon: Zap },
  speedCadence: { typeName: 'Speed or cadence', icon: Gauge },
  heartRate: { typeName: 'Heart rate', icon: HeartPulse },
  unknown: { typeName: 'Sensor', icon: Bluetooth },
};

export function describeSensor({ name, profiles }: DiscoveredSensor) {
  const { typeName, icon } = SENSOR_TYPES[profiles[0] ?? 'unknown'];
  return { name: name ?? 'Unnamed sensor', typeName, icon };
}
