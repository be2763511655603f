import {
  degreesEast,
  distanceBetweenM,
  METRES_PER_DEGREE,
  type Position,
} from '@/core/geo/position';

export interface CoursePoint extends Position {
  altM?: number | null;
}

export interface Place extends Position {
  altM: number;
}

/** Where every generated ride starts: rolling country south of Munich. */
export const HOME: Place = { lat: 47.86, lon: 11.52, altM: 640 };

export function offsetBy<P extends Position>(from: P, eastM: number, northM: number): P {
  const lonScale = METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
  return { ...from, lat: from.lat + northM / METRES_PER_DEGREE, lon: from.lon + eastM / lonScale };
}

/** A line to ride along. Beyond its end lies its last point. */
export function createCourse(points: readonly CoursePoint[]) {
  let lengthM = 0;
  const marksM = points.map((point, index) =>
    index === 0 ? 0 : (lengthM += distanceBetweenM(points[index - 1]!, point)),
  );
  let leg = 0;

  function placeAt(distanceM: number): Place {
    while (leg > 0 && marksM[leg]! > distanceM) leg--;
    while (leg < points.length - 1 && marksM[leg + 1]! <= distanceM) leg++;
    const from = points[leg]!;
    const to = points[leg + 1] ?? from;
    const share = to === from ? 0 : (distanceM - marksM[leg]!) / (marksM[leg + 1]! - marksM[leg]!);
    const fromAltM = from.altM ?? HOME.altM;
    return {
      lat: from.lat + (to.lat - from.lat) * share,
      lon: degreesEast(0, from.lon + degreesEast(from.lon, to.lon) * share),
      altM: fromAltM + ((to.altM ?? fromAltM) - fromAltM) * share,
    };
  }

  return { lengthM, placeAt };
}
