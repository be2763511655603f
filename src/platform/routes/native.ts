import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { RoutesPlatform } from '@/features/routes/platform';
import { createFilePicker } from './file-picker';

export function nativeRoutesPlatform(): RoutesPlatform {
  return createFilePicker({ getDocumentAsync, File });
}
