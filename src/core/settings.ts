import * as z from 'zod/mini';
import type { Units } from './units';

export interface Range {
  min: number;
  max: number;
}

export const HR_MAX_RANGE: Range = { min: 100, max: 230 };
export const WEIGHT_RANGE_KG: Range = { min: 20, max: 250 };
export const THRESHOLD_POWER_RANGE_W: Range = { min: 50, max: 600 };

/** The stored value of each accent. The theme holds the shade that each has in the dark. */
export const ACCENT_HEX = {
  Orange: '#AD4A00',
  Red: '#D01124',
  Pink: '#C2186F',
  Purple: '#7B34D6',
  Blue: '#0B5FD9',
  Teal: '#00727E',
  Green: '#14762F',
  Yellow: '#806400',
} as const;

export const DEFAULT_ACCENT = ACCENT_HEX.Teal;

const within = ({ min, max }: Range) => z.number().check(z.gte(min), z.lte(max));

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  theme: z.enum(['system', 'light', 'dark']),
  accent: z.enum(ACCENT_HEX),
  /** `value` is metres in distance mode and seconds in time mode. */
  autoSegment: z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('off'), value: z.number() }),
    z.object({ mode: z.literal('distance'), value: within({ min: 500, max: 160_935 }) }),
    z.object({ mode: z.literal('time'), value: within({ min: 60, max: 14_400 }) }),
  ]),
  saveToHealth: z.boolean(),
  hrMax: within(HR_MAX_RANGE),
  weightKg: within(WEIGHT_RANGE_KG),
  thresholdPowerW: within(THRESHOLD_POWER_RANGE_W),
  keepScreenOn: z.boolean(),
  voice: z.boolean(),
  autoUpload: z.boolean(),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AutoSegment = Settings['autoSegment'];

export function defaultSettings(units: Units): Settings {
  return {
    units,
    theme: 'system',
    accent: DEFAULT_ACCENT,
    autoSegment: { mode: 'off', value: 0 },
    saveToHealth: true,
    hrMax: 190,
    weightKg: 75,
    thresholdPowerW: 200,
    keepScreenOn: true,
    voice: false,
    autoUpload: true,
    onboardingDone: false,
  };
}
