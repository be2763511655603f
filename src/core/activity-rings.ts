export interface Ring {
  value: number;
  goal: number;
}

export interface ActivityRings {
  moveKcal: Ring;
  exerciseMin: Ring;
  standHours: Ring;
}
