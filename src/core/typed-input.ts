import type { Range } from './settings';

export const MAX_NAME_LENGTH = 120;

export interface NumberRule extends Range {
  unit: string;
  decimals: number;
}

/** Reads a number as a rider types it, with a decimal point or comma. */
export function parseNumber(text: string, { min, max, unit, decimals }: NumberRule): number {
  const digits = text.trim().replace(',', '.');
  const value = /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
  if (value >= min && value <= max) return Number(value.toFixed(decimals));
  throw new Error(`Enter a number from ${min} to ${max} ${unit}.`);
}

export function parseName(text: string): string {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name === '') throw new Error('Enter a name.');
  return name;
}
