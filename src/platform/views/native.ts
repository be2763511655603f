import { lazy } from 'react';
import { Appearance } from 'react-native';
import type { ViewPlatform } from '@/features/view-platform';
import { capturePng } from './capture';
import { streetMapSource } from './street-map';

export const nativeViews: ViewPlatform = {
  MapCanvas: lazy(() => import('./map-canvas')),
  streetMap: streetMapSource((url, init) => fetch(url, init)),
  setColorScheme: Appearance.setColorScheme,
  capturePng,
};
