/** GPS drift alone adds up to less than this. A shorter ride is measured by its timer time. */
export const MIN_TRAVEL_M = 50;
