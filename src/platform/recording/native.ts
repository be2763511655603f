import * as keepAwake from 'expo-keep-awake';
import * as location from 'expo-location';
import * as notifications from 'expo-notifications';
import { Barometer, Pedometer } from 'expo-sensors';
import * as tasks from 'expo-task-manager';
import { Platform } from 'react-native';
import type { RecordingPlatform } from '@/features/recording/platform';
import { createRecordingPlatform } from './recording-platform';

export function nativeRecordingPlatform(): RecordingPlatform {
  return createRecordingPlatform({
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    location,
    tasks,
    notifications,
    keepAwake,
    barometer: Barometer,
    pedometer: Pedometer,
  });
}
