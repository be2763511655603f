/** A fix with a larger `hAccM` is discarded. */
export const MAX_ACCURACY_M = 30;

/** A position change that implies a higher speed adds no distance. */
export const MAX_SPEED_MPS = 35;

/** A lower speed counts as stopped. */
export const MIN_MOVING_SPEED_MPS = 0.8;

/** The window of position-derived speed, and the age at which any speed expires. */
export const SPEED_WINDOW_MS = 5000;

/** The age at which a heart rate, cadence, power or pressure reading expires. */
export const SENSOR_TIMEOUT_MS = 10_000;
