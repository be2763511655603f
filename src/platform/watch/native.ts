import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import * as connectivity from 'react-native-watch-connectivity';
import type { WatchPlatform } from '@/features/watch/platform';
import { createWatchLink } from './watch-link';

export function nativeWatchPlatform(): WatchPlatform {
  if (Platform.OS !== 'ios') return { watchLink: null };
  const inbox = new Directory(Paths.document, 'FilesReceived');
  return {
    watchLink: createWatchLink({
      connectivity,
      listReceivedFiles: () =>
        inbox.exists ? inbox.list().filter((item) => item instanceof File) : [],
      startCyclingOnWatch: () =>
        startWatchApp({
          activityType: WorkoutActivityType.cycling,
          locationType: WorkoutSessionLocationType.outdoor,
        }),
    }),
  };
}
