/** Muscles turn about 24% of food energy into work, so a kilojoule costs about a kilocalorie. */
const JOULES_OF_WORK_PER_KCAL = 4184 * 0.24;

const BIKE_KG = 10;
const GRAVITY_MPS2 = 9.81;
/** Everyday tyres on asphalt. */
const ROLLING_RESISTANCE = 0.007;
/** Half the density of air times the drag area of a rider sitting fairly upright (0.45 m²). */
const AIR_DRAG_KG_PER_M = 0.27;

export function energyOfWorkKcal(workJ: number): number {
  return workJ / JOULES_OF_WORK_PER_KCAL;
}

/** The work that a metre takes, for rides without a power meter. Coasting downhill takes none. */
export function pedallingForceN(speedMps: number, gradePercent: number, riderKg: number): number {
  const weightN = (riderKg + BIKE_KG) * GRAVITY_MPS2;
  const dragN = AIR_DRAG_KG_PER_M * speedMps * speedMps;
  return Math.max(0, weightN * (ROLLING_RESISTANCE + gradePercent / 100) + dragN);
}
