/** Where zones 2 to 5 begin, in percent of the maximum heart rate. */
export const HR_ZONE_STARTS_PERCENT = [60, 70, 80, 90];

/** Where Coggan's zones 2 to 7 begin, in percent of threshold power. */
export const POWER_ZONE_STARTS_PERCENT = [56, 76, 91, 106, 121, 151];

/** From 1 to 5. */
export function hrZone(hr: number, hrMax: number): number {
  return zoneOf((hr * 100) / hrMax, HR_ZONE_STARTS_PERCENT);
}

/** From 1 to 7. */
export function powerZone(powerW: number, thresholdW: number): number {
  return zoneOf((powerW * 100) / thresholdW, POWER_ZONE_STARTS_PERCENT);
}

function zoneOf(percent: number, starts: number[]): number {
  let passed = 0;
  while (passed < starts.length && percent >= starts[passed]!) passed++;
  return passed + 1;
}
