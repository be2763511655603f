import { distanceBetweenM } from '../geo/position';
import type { Fix, Sample } from '../ride/log';
import type { Leg } from './ledger';
import { TrailingRate } from './trailing-rate';

const WORST_ACCURACY_M = 30;
const FASTEST_MPS = 35;
const STOPPED_BELOW_MPS = 0.8;
const SPEED_WINDOW_MS = 5000;

/** Distance, speed and moving time, from the wheel where there is a sensor and from GPS elsewhere. */
export class Odometer {
  speedMps: number | null = null;
  position: Fix | null = null;
  positionMs = -Infinity;
  private speedMs = -Infinity;
  private lastMs = 0;
  private travelledM = 0;
  private readonly recent = new TrailingRate(SPEED_WINDOW_MS / 1000);

  restart(tMs: number): void {
    this.position = this.speedMps = null;
    this.lastMs = tMs;
    this.recent.clear();
  }

  read({ tMs, fix, wheelM, wheelSpeedMps }: Sample): Leg | null {
    if (tMs - this.speedMs > SPEED_WINDOW_MS) this.speedMps = null;
    const gpsM = fix && this.follow(tMs, fix);
    const distanceM = wheelM ?? gpsM;
    if (distanceM === null) return null;
    const fromMs = this.lastMs;
    this.recent.mark(tMs / 1000, (this.travelledM += distanceM));
    this.speedMps = wheelSpeedMps ?? fix?.speedMps ?? this.recent.rate() ?? 0;
    this.speedMs = this.lastMs = tMs;
    if (this.speedMps < STOPPED_BELOW_MPS) this.speedMps = 0;
    return this.speedMps > 0 && distanceM > 0
      ? { fromMs, distanceM, movingMs: tMs - fromMs }
      : null;
  }

  private follow(tMs: number, fix: Fix): number | null {
    if (!(fix.hAccM >= 0 && fix.hAccM <= WORST_ACCURACY_M)) return null;
    const distanceM = this.position ? distanceBetweenM(this.position, fix) : 0;
    if (distanceM > (FASTEST_MPS * (tMs - this.positionMs)) / 1000) return null;
    this.position = fix;
    this.positionMs = tMs;
    return distanceM;
  }
}
