import type { Axis } from './axes';

export interface Plot {
  across: Axis;
  up: Axis;
  /** In order across. A null breaks the line. */
  points: [across: number, up: number | null][];
}

export const CHART_HEIGHT_PT = 140;

/** Around the plotted area. The labels sit to its right and below it. */
export const MARGIN_PT = { top: 8, right: 42, bottom: 22, left: 0 };
