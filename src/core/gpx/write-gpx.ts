import { utf8 } from '../bytes';
import type { FinishedRide, Ride, TrackPoint } from '../ride/ride';

const MAX_BYTE_READING = 254;
const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML 1.0 has no way to write these, not even as references. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A ride as a GPX 1.1 track, one piece for each piece of `track`. */
export async function* writeGpx(
  { ride }: FinishedRide,
  track: AsyncIterable<TrackPoint[]>,
): AsyncIterable<Uint8Array> {
  const startedAtMs = Date.parse(ride.startedAt);
  let stretch: number | undefined;

  yield utf8(opening(ride));
  for await (const points of track) {
    const lines: string[] = [];
    for (const point of points) {
      const { lat, lon, altM, tMs } = point;
      if (lat === null || lon === null) continue;
      if (stretch !== undefined && point.stretch !== stretch) lines.push('</trkseg>\n<trkseg>\n');
      stretch = point.stretch;
      lines.push(
        `<trkpt lat="${lat.toFixed(7)}" lon="${longitude(lon)}">`,
        altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`,
        `<time>${new Date(startedAtMs + tMs).toISOString()}</time>${extensions(point)}</trkpt>\n`,
      );
    }
    yield utf8(lines.join(''));
  }
  yield utf8('</trkseg>\n</trk>\n</gpx>\n');
}

function opening(ride: Ride): string {
  const name = ride.name.replace(NOT_XML, '').replace(/[&<>]/g, (sign) => ESCAPES[sign]!);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bike Computer"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><name>${name}</name><time>${ride.startedAt}</time></metadata>
<trk>
<name>${name}</name>
<type>cycling</type>
<trkseg>
`;
}

/** GPX takes −180 and not 180. */
function longitude(lon: number): string {
  const text = lon.toFixed(7);
  return text === '180.0000000' ? `-${text}` : text;
}

// Garmin's extension has no power. A bare <power> beside it is what Strava writes and reads.
function extensions({ hr, cadenceRpm, powerW }: TrackPoint): string {
  const garmin =
    (hr ? `<gpxtpx:hr>${byteReading(hr)}</gpxtpx:hr>` : '') +
    (cadenceRpm === null ? '' : `<gpxtpx:cad>${byteReading(cadenceRpm)}</gpxtpx:cad>`);
  const all =
    (powerW === null ? '' : `<power>${Math.round(powerW)}</power>`) +
    (garmin && `<gpxtpx:TrackPointExtension>${garmin}</gpxtpx:TrackPointExtension>`);
  return all && `<extensions>${all}</extensions>`;
}

function byteReading(value: number): number {
  return Math.min(Math.round(value), MAX_BYTE_READING);
}
