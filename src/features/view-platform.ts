import { createContext } from 'react';

/** What only screens need from the phone: the map, and pictures of views. */
export type ViewPlatform = object;

export const ViewPlatformContext = createContext<ViewPlatform | null>(null);
