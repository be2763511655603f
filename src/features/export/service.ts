import { collectBytes } from '@/core/bytes';
import { writeFit } from '@/core/fit/write-fit';
import { writeGpx } from '@/core/gpx/write-gpx';
import { createSerialQueue } from '@/core/serial-queue';
import type { RideLibrary } from '../rides/ride-library';
import { safeFileName } from './file-name';
import type { ExportPlatform, OutgoingFile, SharedFile } from './platform';

export type RideFormat = keyof typeof WRITERS;
export type ExportService = Awaited<ReturnType<typeof createExportService>>;

const WRITERS = { fit: writeFit, gpx: writeGpx };
const MIME_TYPES = { fit: 'application/vnd.ant.fit', gpx: 'application/gpx+xml', png: 'image/png' };

type Needs = ExportPlatform & { rides: RideLibrary };

export async function createExportService({ rides, shareSheet }: Needs) {
  const inTurn = createSerialQueue();

  // A file that cannot be deleted now goes with the next one, or when the system clears caches.
  const deleteFiles = () => void inTurn(shareSheet.deleteFiles).catch(() => undefined);
  deleteFiles();
  rides.events.on('removed', deleteFiles);

  function offer(title: string, format: SharedFile['format'], pieces: OutgoingFile['pieces']) {
    const name = safeFileName(title, format);
    return inTurn(() => shareSheet.offer({ name, mimeType: MIME_TYPES[format], pieces }));
  }

  async function findRide(rideId: string) {
    const finished = await rides.get(rideId);
    if (!finished) throw new Error('This ride has been deleted.');
    return finished;
  }

  async function* wholeTrack(rideId: string) {
    yield* rides.track(rideId);
    // The track of a ride deleted meanwhile ends early, and must not pass for the whole.
    await findRide(rideId);
  }

  return {
    shareFile: ({ title, format, bytes }: SharedFile) => offer(title, format, [bytes]),

    async shareRide(rideId: string, format: RideFormat): Promise<void> {
      const finished = await findRide(rideId);
      if (format === 'gpx' && finished.lines.length === 0) {
        throw new Error('GPX needs positions, and this ride has none. Export it as FIT.');
      }
      await offer(finished.ride.name, format, WRITERS[format](finished, wholeTrack(rideId)));
    },

    async rideBytes(rideId: string, format: RideFormat) {
      return collectBytes(WRITERS[format](await findRide(rideId), wholeTrack(rideId)));
    },
  };
}
