/** The largest of 1, 2, 5, 10, 20… (or their tenths) that is no more than `value`. */
export function roundStepBelow(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}
