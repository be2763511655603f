import { lazy } from 'react';
import type { ViewPlatform } from '@/features/view-platform';
import { capturePng } from '@/platform/views/capture';
import { streetMapSource } from '@/platform/views/street-map';

export const browserViews: ViewPlatform = {
  MapCanvas: lazy(() => import('./map-canvas')),
  streetMap: streetMapSource((url, init) => workbench.phone.world.fetch(url, init)),
  setColorScheme(scheme) {
    document.getElementById('root')!.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
  },
  capturePng,
};
