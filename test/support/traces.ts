import { HOME, offsetBy } from '@dev/recording/course';

/** CSV lines for 1 km with a lap in it, a minute's pause, and another 1 km, all at 10 m/s. */
export function createTraceLines(): string[] {
  const createKilometreRows = (startS: number) =>
    Array.from({ length: 101 }, (_, index) => {
      const second = startS + index;
      const { lat, lon, altM } = offsetBy(HOME, 0, 10 * second);
      return `${second},${second === 50 ? 'lap' : ''},${lat},${lon},${altM},10,4,6,,140,90,200`;
    });
  return [
    't,event,lat,lon,altM,speedMps,hAccM,vAccM,pressureHpa,hr,cadence,power',
    ...createKilometreRows(0),
    '101,pause,,,,,,,,,,',
    '161,resume,,,,,,,,,,',
    ...createKilometreRows(162),
  ];
}
