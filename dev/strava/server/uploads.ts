import { readFit } from '../../export/read-fit';
import type { Activity, Fault } from '../controls';
import { invalid, jsonWithIds, refusal } from './replies';

// Odd and above 2⁵³, so that a client that reads them as numbers gets them wrong.
const FIRST_UPLOAD_ID = 9100000000000000001n;
const FIRST_ACTIVITY_ID = 9200000000000000001n;

const PROCESSING = { status: 'Your activity is still being processed.' };

interface Outcome {
  status: string;
  error?: string;
  activity_id?: bigint;
}

/** Strava's upload endpoints. The outcome of a file shows only when its upload is polled. */
export function createUploads() {
  const activities: Activity[] = [];
  const outcomes = new Map<string, Outcome>();
  let serial = 0n;

  async function process(file: Blob, name: string, externalId: string): Promise<Outcome> {
    const fit = await readFit(new Uint8Array(await file.arrayBuffer())).catch(() => null);
    const session = fit?.sessions?.[0];
    if (!fit?.activity?.timestamp || session?.total_elapsed_time === undefined) return malformed();
    if (!fit.records?.length) return failure('The file is empty.');
    if (fit.records.some(({ timestamp }) => !timestamp)) {
      return failure('Time information is missing from file.');
    }

    const startedAt = new Date(session.start_time!).toISOString();
    const twin = activities.find((activity) => activity.startedAt === startedAt);
    if (twin) {
      // Strava has two wordings.
      const link = `<a href='/activities/${twin.id}' target='_blank'>${twin.name}</a>`;
      return failure(`${externalId} duplicate of ${serial % 2n ? `activity ${twin.id}` : link}`);
    }
    const id = FIRST_ACTIVITY_ID + 2n * BigInt(activities.length);
    const distanceM = session.total_distance ?? 0;
    activities.push({ id: String(id), name, externalId, startedAt, distanceM });
    return { status: 'Your activity is ready.', activity_id: id };
  }

  return {
    activities,
    forget: () => outcomes.clear(),

    async create(request: Request, fault: Fault): Promise<Response> {
      // React Native's type for FormData hides Node's.
      const parts: unknown = await request.formData().catch(() => []);
      const form = new Map(parts as Iterable<[string, string | Blob]>);
      const file = form.get('file');
      if (!(file instanceof Blob)) return invalid('Upload', 'file');
      if (form.get('data_type') !== 'fit') return invalid('Upload', 'data_type');
      const id = String(FIRST_UPLOAD_ID + 2n * serial++);
      const [name, externalId] = [String(form.get('name')), String(form.get('external_id'))];
      outcomes.set(
        id,
        fault === 'rejectFiles' ? malformed() : await process(file, name, externalId),
      );
      return describe(id, PROCESSING, 201);
    },

    read(id: string, fault: Fault): Response {
      const outcome = outcomes.get(id);
      if (!outcome) return refusal(404, 'Record Not Found', ['Upload', 'id', 'invalid']);
      return describe(id, fault === 'slow' ? PROCESSING : outcome);
    },
  };
}

function failure(error: string): Outcome {
  return { status: 'There was an error processing your activity.', error };
}

function malformed(): Outcome {
  return failure('Improperly formatted data.');
}

function describe(id: string, outcome: Outcome, status?: number): Response {
  return jsonWithIds(
    { id: BigInt(id), id_str: id, error: null, activity_id: null, ...outcome },
    status,
  );
}
