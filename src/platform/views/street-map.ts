import type { StreetMapSource } from '@/features/map/street-map';

const OPEN_FREE_MAP = {
  light: 'https://tiles.openfreemap.org/styles/positron',
  dark: 'https://tiles.openfreemap.org/styles/dark',
  credit: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
};

export function streetMapSource(fetch: StreetMapSource['fetch']): StreetMapSource {
  const ownStyleUrl = process.env.EXPO_PUBLIC_MAP_STYLE_URL;
  return {
    styleUrls: {
      light: ownStyleUrl || OPEN_FREE_MAP.light,
      dark: process.env.EXPO_PUBLIC_MAP_DARK_STYLE_URL || ownStyleUrl || OPEN_FREE_MAP.dark,
    },
    credit: process.env.EXPO_PUBLIC_MAP_CREDIT || OPEN_FREE_MAP.credit,
    fetch,
  };
}
