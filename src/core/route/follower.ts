import { distanceBetweenM, type Position } from '../geo/position';
import { firstGuesses, reviseGuesses, type Guess } from './guesses';
import type { PlannedRoute } from './route';
import { indexRoute, type Pass } from './route-index';

const LEAVE = { beyondM: 50, fixes: 5 };
/** Anywhere but where they left it, the rider must follow the route a little: crossing is not joining. */
const JOIN = { withinM: 30, fixes: 3, samePlaceM: 150, followedM: 40 };
/** A rider who leaves this near the end of a line has run out of route, and needs no alert. */
const LINE_END_M = 60;
/** Rolling on past the finish of a loop does not begin it again. */
const FINISH = { withinM: 10, lingerM: 300 };

export interface Place {
  /** `away` is before the start, in a gap between lines, or beyond the finish. */
  status: 'away' | 'on' | 'off';
  /** Unless the rider is on the route, where they last were. */
  alongM: number;
}

export const BEFORE_START: Place = { status: 'away', alongM: 0 };

export type Follower = (position: Position) => Place;

/** It reads nothing but positions, so going over a ride's trace again finds the same place. */
export function createFollower(route: Pick<PlannedRoute, 'lines' | 'distanceM'>): Follower {
  const findPasses = indexRoute(route.lines);
  const lineEnds = findLooseEnds(route.lines);
  let place = BEFORE_START;
  let guesses: Guess[] = [];
  let lastMatched: Position | null = null;
  /** Fixes in a row that contradict the status. */
  let doubts = 0;
  let riddenM = 0;
  let finished = false;

  function enter(status: Place['status'], alongM: number) {
    doubts = 0;
    place = { status, alongM };
  }

  function miss() {
    if (place.status !== 'on') doubts = 0;
    else if (++doubts === LEAVE.fixes) {
      const ranOut = lineEnds.some((end) => Math.abs(end.distanceM - place.alongM) < LINE_END_M);
      enter(ranOut ? 'away' : 'off', place.alongM);
    }
  }

  function match(position: Position, passes: Pass[]) {
    const movedM = lastMatched ? distanceBetweenM(lastMatched, position) : 0;
    const arriving = place.status !== 'on' && doubts === 0;
    lastMatched = position;
    guesses = arriving
      ? firstGuesses(place.alongM, passes)
      : reviseGuesses(guesses, passes, movedM);
    const { alongM, followedM } = guesses[0]!;
    if (place.status === 'on') riddenM += movedM;
    else {
      const joins =
        Math.abs(alongM - place.alongM) < JOIN.samePlaceM || Math.abs(followedM) > JOIN.followedM;
      if (++doubts < JOIN.fixes || !joins) return;
    }
    finished = alongM > route.distanceM - FINISH.withinM && riddenM > route.distanceM / 3;
    enter('on', finished ? route.distanceM : alongM);
  }

  return (position) => {
    if (finished) {
      if (distanceBetweenM(position, lineEnds.at(-1)!) < FINISH.lingerM) return place;
      finished = false;
      riddenM = 0;
      enter('away', route.distanceM);
    }
    const passes = findPasses(position, place.status === 'on' ? LEAVE.beyondM : JOIN.withinM);
    if (passes.length > 0) match(position, passes);
    else miss();
    return place;
  };
}

/** The ends of the lines that no next line takes up. The last is the finish. */
function findLooseEnds(lines: PlannedRoute['lines']) {
  return lines.flatMap((line, index) => {
    const end = line.at(-1)!;
    const next = lines[index + 1]?.[0];
    return next && distanceBetweenM(end, next) < 2 * LEAVE.beyondM ? [] : end;
  });
}
