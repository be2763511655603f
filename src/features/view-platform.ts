import { createContext, use, type ComponentType } from 'react';
import type { Appearance, View } from 'react-native';
import type { MapScene } from './map/scene';
import type { StreetMapSource } from './map/street-map';

/** What only screens need from the phone: the map, and pictures of views. */
export interface ViewPlatform {
  /** Fills its parent and takes no gestures. It suspends while the map library loads. */
  MapCanvas: ComponentType<MapScene>;
  streetMap: StreetMapSource;
  /** Overrides the appearance of system views: share sheet, pickers, switches, scroll bars. */
  setColorScheme: typeof Appearance.setColorScheme;
  capturePng(view: View): Promise<Uint8Array>;
}

export const ViewPlatformContext = createContext<ViewPlatform | null>(null);

export function useViewPlatform(): ViewPlatform {
  const views = use(ViewPlatformContext);
  if (!views) throw new Error('useViewPlatform needs a ViewPlatformContext above it.');
  return views;
}
