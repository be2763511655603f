import { intensityFactor, trainingStress } from '../ride/training';
import { ahead, current, general, total } from './field';
import * as format from './formats';

const SPEED = {
  speed: current('Speed', 'Current speed', format.speed, (now) => now.speedMps),
  avgSpeed: total('Avg speed', 'Average while moving', format.speed, (sum) => sum.avgSpeedMps),
  maxSpeed: total('Max speed', 'Maximum speed', format.speed, (sum) => sum.maxSpeedMps),
  overallSpeed: total(
    'Overall speed',
    'Average with stops and pauses',
    format.speed,
    ({ distanceM, elapsedTimeS }) => elapsedTimeS && distanceM / elapsedTimeS,
  ),
};

const DISTANCE_AND_TIME = {
  distance: total('Distance', 'Distance ridden', format.distance, (sum) => sum.distanceM),
  time: total('Time', 'Timer, without pauses', format.duration, (sum) => sum.timerTimeS),
  movingTime: total('Moving time', 'Without stops', format.duration, (sum) => sum.movingTimeS),
  elapsedTime: total('Elapsed time', 'With pauses', format.duration, (sum) => sum.elapsedTimeS),
  stoppedTime: total('Stopped time', 'Stops and pauses', format.duration, (sum) =>
    Math.max(0, sum.elapsedTimeS - sum.movingTimeS),
  ),
  segmentNumber: general(
    'Segment',
    'Number of the lap you are on',
    format.plain('00'),
    ({ live }) => live && live.segment.index + 1,
  ),
};

const HEART_RATE = {
  hr: current('Heart rate', 'Current HR, or pulse', format.withHrZone(format.bpm), (now) => now.hr),
  avgHr: total('Avg HR', 'Average heart rate', format.bpm, (sum) => sum.avgHr),
  maxHr: total('Max HR', 'Maximum heart rate', format.bpm, (sum) => sum.maxHr),
  hrZone: current(
    'HR zone',
    'From 1 to 5',
    format.zoneName(format.withHrZone(format.bpm)),
    (now) => now.hr,
  ),
  hrPercent: current(
    'HR of max',
    'Percent of your maximum heart rate',
    format.withHrZone(format.percentOfHrMax),
    (now) => now.hr,
  ),
};

const ELEVATION = {
  altitude: current('Altitude', 'Height above sea level', format.height, (now) => now.altM),
  grade: current(
    'Grade',
    'Gradient or slope of the last 50 m',
    format.grade,
    (now) => now.gradePercent,
  ),
  ascent: total('Ascent', 'Height gained by climbing', format.height, (sum) => sum.ascentM),
  descent: total('Descent', 'Height lost', format.height, (sum) => sum.descentM),
  maxElev: total('Max elevation', 'Maximum altitude', format.height, (sum) => sum.maxElevM),
  minElev: total('Min elevation', 'Minimum altitude', format.height, (sum) => sum.minElevM),
  climbRate: current(
    'Climbing speed',
    'Height per hour (VAM)',
    format.climbRate,
    (now) => now.climbRateMps,
  ),
};

const zonedWatts = format.withPowerZone(format.watts);

const POWER = {
  power: current('Power', 'Current watts', zonedWatts, (now) => now.powerW),
  power3s: current('3 s power', 'Average of 3 seconds', zonedWatts, (now) => now.power3sW),
  power10s: current('10 s power', 'Average of 10 seconds', zonedWatts, (now) => now.power10sW),
  power30s: current('30 s power', 'Average of 30 seconds', zonedWatts, (now) => now.power30sW),
  avgPower: total(
    'Avg power',
    'Average watts, with coasting',
    format.watts,
    (sum) => sum.avgPowerW,
  ),
  maxPower: total('Max power', 'Maximum watts', format.watts, (sum) => sum.maxPowerW),
  normalizedPower: total(
    'Norm power',
    'Normalized power (NP)',
    format.watts,
    (sum) => sum.normalizedPowerW,
  ),
  powerPerKg: current(
    'Power to weight',
    'Watts per kilogram (W/kg), over 3 seconds',
    format.withPowerZone(format.wattsPerKg),
    (now) => now.power3sW,
  ),
  powerPercent: current(
    'Power of FTP',
    'Percent of your threshold, over 3 seconds',
    format.withPowerZone(format.percentOfThreshold),
    (now) => now.power3sW,
  ),
  powerZone: current(
    'Power zone',
    'From 1 to 7, over 3 seconds',
    format.zoneName(zonedWatts),
    (now) => now.power3sW,
  ),
  intensity: total(
    'Intensity',
    'Normalized power over threshold (IF)',
    format.plain('0.00'),
    (sum, { settings }) => intensityFactor(sum, settings.thresholdPowerW),
  ),
  trainingStress: total(
    'Stress',
    'Training stress (TSS): 100 is an hour at threshold',
    format.plain('000'),
    (sum, { settings }) => trainingStress(sum, settings.thresholdPowerW),
  ),
  work: total(
    'Work',
    'Kilojoules (kJ) at the pedals',
    format.plain('000', 'kJ'),
    (sum) => sum.workKj,
  ),
};

const CADENCE = {
  cadence: current('Cadence', 'Current pedal rpm', format.rpm, (now) => now.cadenceRpm),
  avgCadence: total(
    'Avg cadence',
    'Average while pedalling',
    format.rpm,
    (sum) => sum.avgCadenceRpm,
  ),
  maxCadence: total('Max cadence', 'Maximum cadence', format.rpm, (sum) => sum.maxCadenceRpm),
};

const ROUTE = {
  distanceLeft: ahead(
    'Distance left',
    'Remaining to the finish',
    format.distance,
    (route) => route.remainingM,
  ),
  ascentLeft: ahead(
    'Ascent left',
    'Climbing remaining to the finish',
    format.height,
    (route) => route.remainingAscentM,
  ),
  timeLeft: ahead(
    'Time left',
    'Remaining at your pace',
    format.hoursAndMinutes,
    (route) => route.remainingTimeS,
  ),
  arrivalTime: ahead(
    'Arrival',
    'Estimated time at the finish (ETA)',
    format.timeOfDay,
    ({ remainingTimeS }, { nowMs }) =>
      remainingTimeS === null ? null : nowMs + remainingTimeS * 1000,
  ),
  nextWaypoint: ahead(
    'Next waypoint',
    'Its name and distance',
    format.waypoint,
    (route) => route.nextWaypoint,
  ),
  distanceToTop: ahead(
    'Distance to top',
    'Remaining on this climb',
    format.distance,
    (route) => route.climb?.distanceToTopM,
  ),
  heightToTop: ahead(
    'Height to top',
    'Remaining on this climb',
    format.height,
    (route) => route.climb?.heightToTopM,
  ),
};

const DAY = {
  energy: total('Energy', 'Calories burned', format.plain('000', 'kcal'), (sum) => sum.energyKcal),
  activityRings: general(
    'Activity rings',
    'Move, exercise and stand goals',
    format.activityRings,
    ({ rings }) => rings,
  ),
  clock: general('Clock', 'Time of day', format.timeOfDay, ({ nowMs }) => nowMs),
  sunset: general('Sunset', 'Today, where you are', format.timeOfDay, ({ sunsetMs }) => sunsetMs),
  daylightLeft: general(
    'Daylight left',
    'Time until sunset',
    format.hoursAndMinutes,
    ({ sunsetMs, nowMs }) => sunsetMs && Math.max(0, sunsetMs - nowMs) / 1000,
  ),
  battery: general(
    'Battery',
    'Charge of the phone',
    format.percent,
    (phone) => phone.batteryPercent,
  ),
};

/** Stored pages refer to these keys, so a key is never renamed. */
export const FIELDS = {
  ...SPEED,
  ...DISTANCE_AND_TIME,
  ...HEART_RATE,
  ...ELEVATION,
  ...POWER,
  ...CADENCE,
  ...ROUTE,
  ...DAY,
};

export type FieldType = keyof typeof FIELDS;

const typesIn = (fields: Partial<typeof FIELDS>) => Object.keys(fields) as FieldType[];

export const FIELD_TYPES = typesIn(FIELDS);

interface FieldGroup {
  title: string;
  types: FieldType[];
  /** Shown in the picker: the data source without which these fields have no value. */
  requirement?: string;
}

export const FIELD_GROUPS: FieldGroup[] = [
  { title: 'Speed', types: typesIn(SPEED) },
  { title: 'Distance and time', types: typesIn(DISTANCE_AND_TIME) },
  { title: 'Heart rate', types: typesIn(HEART_RATE), requirement: 'Needs a heart-rate monitor' },
  { title: 'Elevation', types: typesIn(ELEVATION) },
  { title: 'Power', types: typesIn(POWER), requirement: 'Needs a power meter' },
  { title: 'Cadence', types: typesIn(CADENCE), requirement: 'Needs a cadence sensor' },
  { title: 'Route', types: typesIn(ROUTE), requirement: 'Needs an active route' },
  { title: 'Your day', types: typesIn(DAY) },
];
