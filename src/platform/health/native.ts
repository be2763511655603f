import * as HealthKit from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';
import type { HealthPlatform } from '@/features/health/platform';
import { healthKitStore } from './health-kit';
import type { WorkoutWriter } from './workout-writer';

export function nativeHealthPlatform(): HealthPlatform {
  return {
    healthStore: healthKitStore(HealthKit, () =>
      requireNativeModule<WorkoutWriter>('WorkoutWriter'),
    ),
  };
}
