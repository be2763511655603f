import type { Pass } from './route-index';

/**
 * A place on the route where the rider may be. Where the route goes by more than once, each pass
 * is a guess, and its cost is that of the cheapest story of how the rider came to it (Viterbi).
 */
export interface Guess {
  alongM: number;
  /** Over the best guess's, in about metres of riding that the story leaves unexplained. */
  cost: number;
  /** Ridden since a fix last agreed with this guess. */
  unmatchedM: number;
  /** Covered along the route since the story's last jump. Negative when riding against it. */
  followedM: number;
}

const MAX_GUESSES = 6;
/** A step this much longer or shorter than the rider's own is a jump, and costs ever less a metre. */
const JUMP_M = 100;
const BACKWARDS_WEIGHT = 4;
/** One fix is only so much evidence, however far it is from the last. */
const MAX_EVIDENCE_M = 30;

// These three are paid for each metre of evidence, so standing still changes nothing.
const COST_PER_OFFSET_M = 0.02;
const COST_OUT_OF_REACH = 4;
/** Keeps a slightly better drawn lap of the same road from winning in the end. */
const COST_OF_CHALLENGING = 0.4;

/** The guesses on coming to the route: the next pass beyond `leftAtM` is the best. */
export function firstGuesses(leftAtM: number, passes: Pass[]): Guess[] {
  return keepBest(
    passes.map(({ alongM }) => ({
      alongM,
      cost: costOfStep(alongM - leftAtM, 0),
      unmatchedM: 0,
      followedM: 0,
    })),
  );
}

/** The guesses after a fix that is `movedM` from the last. Both lists have the best first. */
export function reviseGuesses(guesses: Guess[], passes: Pass[], movedM: number): Guess[] {
  const leader = guesses[0]!;
  const evidenceM = Math.min(movedM, MAX_EVIDENCE_M);
  const revised = passes.map(({ alongM, offsetM }) => {
    let source = leader;
    let least = Infinity;
    for (const guess of guesses) {
      const handicap = guess === leader ? 0 : COST_OF_CHALLENGING * evidenceM;
      const cost =
        guess.cost + handicap + costOfStep(alongM - guess.alongM, guess.unmatchedM + movedM);
      if (cost < least) {
        least = cost;
        source = guess;
      }
    }
    return {
      alongM,
      cost: least + COST_PER_OFFSET_M * offsetM * evidenceM,
      unmatchedM: 0,
      followedM:
        source.unmatchedM === 0 && leadsTo(source, alongM, movedM)
          ? source.followedM + alongM - source.alongM
          : 0,
    };
  });

  // A few stray fixes beside another part of the route must not lose the place.
  if (!passes.some(({ alongM }) => leadsTo(leader, alongM, movedM))) {
    const cost = COST_OUT_OF_REACH * evidenceM;
    revised.push({ ...leader, cost, unmatchedM: leader.unmatchedM + movedM });
  }
  return keepBest(revised);
}

function keepBest(guesses: Guess[]): Guess[] {
  const best = guesses.sort((a, b) => a.cost - b.cost).slice(0, MAX_GUESSES);
  const leastCost = best[0]!.cost;
  for (const guess of best) guess.cost -= leastCost;
  return best;
}

function leadsTo(guess: Guess, alongM: number, movedM: number): boolean {
  return Math.abs(alongM - guess.alongM) < guess.unmatchedM + movedM + JUMP_M;
}

function costOfStep(stepM: number, riddenM: number): number {
  const unexplainedM = Math.abs(riddenM - (stepM < 0 ? BACKWARDS_WEIGHT * stepM : stepM));
  return JUMP_M * Math.log1p(unexplainedM / JUMP_M);
}
