export const HYSTERESIS_M = 3;

/** Counts a climb or a descent in full, from trough to peak, once it reaches `HYSTERESIS_M`. */
export class AscentHysteresis {
  private direction: 'up' | 'down' | null = null;
  private troughM = Infinity;
  private peakM = -Infinity;

  /** Returns the altitude change to count now: positive for ascent, negative for descent. */
  addAltitude(altM: number): number {
    if (altM < this.troughM) this.troughM = altM;
    if (altM > this.peakM) this.peakM = altM;

    const ascentM = altM - this.troughM;
    const descentM = this.peakM - altM;
    if (ascentM >= HYSTERESIS_M) this.direction = 'up';
    else if (descentM >= HYSTERESIS_M) this.direction = 'down';
    else if (this.direction === null) return 0;

    if (this.direction === 'up') {
      this.troughM = this.peakM;
      return ascentM;
    }
    this.peakM = this.troughM;
    return -descentM;
  }
}
