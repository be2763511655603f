import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { RoutesPlatform } from '@/features/routes/platform';
import { createFilePicker } from './file-picker';
import { createRouteNotifier } from './route-notifier';

export function nativeRoutesPlatform(): RoutesPlatform {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    pickRouteFile: createFilePicker({ getDocumentAsync, File }),
    showRouteNotification: createRouteNotifier(Notifications, os),
  };
}
