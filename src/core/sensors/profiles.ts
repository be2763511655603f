export const SENSOR_PROFILES = ['power', 'speedCadence', 'heartRate'] as const;

export type SensorProfile = (typeof SENSOR_PROFILES)[number];

/** 16-bit UUIDs assigned by the Bluetooth SIG. */
export const GATT_UUIDS = {
  heartRate: { service: '180d', characteristic: '2a37' },
  speedCadence: { service: '1816', characteristic: '2a5b' },
  power: { service: '1818', characteristic: '2a63' },
  battery: { service: '180f', characteristic: '2a19' },
} as const;

export const SENSOR_METRICS = ['powerW', 'wheelSpeedMps', 'cadenceRpm', 'hr'] as const;

export type SensorMetric = (typeof SENSOR_METRICS)[number];

export type MetricValues = Partial<Record<SensorMetric, number>>;

/** The values decoded from one packet. */
export interface Measurement extends MetricValues {
  /** Distance since the previous measurement from the same source. */
  wheelM?: number;
}
