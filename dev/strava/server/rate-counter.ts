const WINDOWS_MS = [15 * 60_000, 24 * 3_600_000];

/** One of Strava's two allowances, by quarter hour and by day. Refused requests count too. */
export function createRateCounter(header: string, limits: [short: number, daily: number]) {
  const windows = limits.map((limit, index) => ({
    limit,
    lengthMs: WINDOWS_MS[index]!,
    ordinal: 0,
    used: 0,
  }));

  function add(nowMs: number, requests: number) {
    for (const window of windows) {
      const ordinal = Math.floor(nowMs / window.lengthMs);
      window.used = (ordinal === window.ordinal ? window.used : 0) + requests;
      window.ordinal = ordinal;
    }
  }

  return {
    add,
    /** With `othersUsedAll` the quarter hour reads as spent, for this request alone. */
    count(nowMs: number, othersUsedAll = false) {
      add(nowMs, 1);
      const usage = windows.map(({ used }, index) =>
        othersUsedAll && index === 0 ? used + limits[0] : used,
      );
      return {
        exceeded: windows.some(({ limit }, index) => usage[index]! > limit),
        headers: { [`${header}-Limit`]: limits.join(), [`${header}-Usage`]: usage.join() },
      };
    },
  };
}
