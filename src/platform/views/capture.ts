import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function capturePng(view: View): Promise<Uint8Array> {
  return fromBase64(await captureRef(view, { format: 'png', result: 'base64' }));
}
