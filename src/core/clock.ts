export type Cancel = () => void;

/** All time in the app comes from here, so the workbench and the tests can drive it. */
export interface Clock {
  /** The phone's wall clock, in ms since 1970. The rider or the network can move it. */
  nowMs(): number;
  /** Monotonic milliseconds since an arbitrary origin, including time with the CPU suspended. */
  steadyMs(): number;
  after(delayMs: number, run: () => void): Cancel;
  /** Lets touches, frames and samples through. Long jobs await it between slices. */
  breathe(): Promise<void>;
}
