import { createContext, use } from 'react';
import { ACCENT_HEX, DEFAULT_ACCENT, type Settings } from '@/core/settings';

export type Scheme = 'light' | 'dark';
export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const touch = { min: 44, button: 52, ride: 64 } as const;
export const font = {
  text: 'Barlow_500Medium',
  strong: 'Barlow_600SemiBold',
  figures: 'BarlowSemiCondensed_600SemiBold',
} as const;

const PALETTES = {
  light: {
    instrument: '#FFFFFF',
    background: '#F1F2F4',
    surface: '#FFFFFF',
    /** Controls that sit on any of the three grounds. */
    fill: '#E6E8EC',
    rule: '#D5D7DC',
    scrim: 'rgba(0, 0, 0, 0.45)',
    text: '#000000',
    muted: '#52565E',
    /** Text on the accent, a tone or an effort colour. */
    onAccent: '#FFFFFF',
    info: '#52565E',
    success: '#116B2A',
    warning: '#855000',
    danger: '#BE1021',
  },
  dark: {
    instrument: '#000000',
    background: '#000000',
    surface: '#16171A',
    fill: '#26282D',
    rule: '#303238',
    scrim: 'rgba(0, 0, 0, 0.7)',
    text: '#FFFFFF',
    muted: '#A6AAB3',
    onAccent: '#000000',
    info: '#A6AAB3',
    success: '#4CD973',
    warning: '#FFC043',
    danger: '#FF7070',
  },
};

/** From easiest to hardest, for zones and grades. */
const EFFORT = {
  light: ['#5B6472', '#0B5FD9', '#14762F', '#A85200', '#D01124', '#A8168C', '#6A2BC4'],
  dark: ['#A6AAB3', '#5AA9FF', '#4CD973', '#FFB02E', '#FF5C5C', '#F472D0', '#BB8CFF'],
};

const DARK_ACCENTS: Record<Settings['accent'], string> = {
  [ACCENT_HEX.Orange]: '#FF8A3D',
  [ACCENT_HEX.Red]: '#FF5C5C',
  [ACCENT_HEX.Pink]: '#FF70B5',
  [ACCENT_HEX.Purple]: '#BB8CFF',
  [ACCENT_HEX.Blue]: '#5AA9FF',
  [ACCENT_HEX.Teal]: '#2ED3D9',
  [ACCENT_HEX.Green]: '#4CD973',
  [ACCENT_HEX.Yellow]: '#FFDD33',
};

const COOL_ACCENTS: string[] = [ACCENT_HEX.Purple, ACCENT_HEX.Blue, ACCENT_HEX.Teal];

export function createTheme(scheme: Scheme, accent: Settings['accent']) {
  const shade = (hex: Settings['accent']) => (scheme === 'dark' ? DARK_ACCENTS[hex] : hex);
  return {
    scheme,
    effort: EFFORT[scheme],
    colors: {
      ...PALETTES[scheme],
      accent: shade(accent),
      /** A planned route, never mistaken for the trace in the accent. */
      route: shade(COOL_ACCENTS.includes(accent) ? ACCENT_HEX.Orange : ACCENT_HEX.Blue),
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

export const ThemeContext = createContext(createTheme('light', DEFAULT_ACCENT));

export function useTheme(): Theme {
  return use(ThemeContext);
}
