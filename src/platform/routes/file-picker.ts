import type * as DocumentPicker from 'expo-document-picker';
import type { File } from 'expo-file-system';
import type { RoutesPlatform } from '@/features/routes/platform';

interface FileLibraries {
  getDocumentAsync: typeof DocumentPicker.getDocumentAsync;
  File: new (uri: string) => Pick<File, 'size' | 'exists' | 'bytes' | 'delete'>;
}

export function createFilePicker({
  getDocumentAsync,
  File,
}: FileLibraries): RoutesPlatform['pickRouteFile'] {
  return async () => {
    // Neither system knows a type for GPX, and a narrower filter greys the files out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      // Some of Android's document providers report no size, so the copy is asked.
      sizeBytes: copy.size,
      read: () => copy.bytes(),
      release() {
        if (copy.exists) copy.delete();
      },
    };
  };
}
