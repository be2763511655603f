import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Zap from 'lucide-react-native/icons/zap';
import type { SensorProfile } from '@/core/sensors/profiles';
import type { DiscoveredSensor } from './platform';

interface SensorType {
  typeName: string;
  icon: LucideIcon;
  /** What makes a connected sensor send its first reading. */
  readingHint?: string;
}

const SENSOR_TYPES: Record<SensorProfile | 'unknown', SensorType> = {
  power: { typeName: 'Power meter', icon: Zap, readingHint: 'Turn the cranks.' },
  speedCadence: {
    typeName: 'Speed or cadence',
    icon: Gauge,
    readingHint: 'Spin the wheel or turn the cranks.',
  },
  heartRate: {
    typeName: 'Heart rate',
    icon: HeartPulse,
    readingHint: 'Moisten the strap and put it on.',
  },
  unknown: { typeName: 'Sensor', icon: Bluetooth },
};

export function describeSensor({ name, profiles }: DiscoveredSensor) {
  return { name: name ?? 'Unnamed sensor', ...SENSOR_TYPES[profiles[0] ?? 'unknown'] };
}
