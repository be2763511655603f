import { once } from 'node:events';
import { CONTROL_PATH, type Command, type Fault, type ServerState } from '../controls';
import { createOAuth } from './oauth';
import { createRateCounter } from './rate-counter';
import { answerAsRelay } from './relay';
import { refusal, serverError } from './replies';
import { createUploads } from './uploads';

export type StravaServer = ReturnType<typeof createStravaServer>;

/**
 * A stand-in for Strava and the relay, as a `fetch`. It needs no socket and no timer, so on a
 * virtual clock each request is answered at the moment it is made.
 */
export function createStravaServer(nowMs: () => number = Date.now) {
  const oauth = createOAuth(nowMs);
  const uploads = createUploads();
  const allCalls = createRateCounter('X-RateLimit', [200, 2000]);
  const readCalls = createRateCounter('X-ReadRateLimit', [100, 1000]);
  const requests: { call: string; atMs: number; status: number }[] = [];
  let fault: Fault = 'none';

  function control(command: Command = {}): ServerState {
    fault = command.fault ?? fault;
    if (command.action) oauth[command.action]();
    return { fault, authorized: oauth.authorized(), activities: uploads.activities };
  }

  async function answerApi(request: Request, answer: () => Response | Promise<Response>) {
    const counts = [allCalls.count(nowMs(), fault === 'rateLimit')];
    if (request.method === 'GET') counts.push(readCalls.count(nowMs()));
    const response = counts.some(({ exceeded }) => exceeded)
      ? refusal(429, 'Rate Limit Exceeded', ['Application', 'rate limit', 'exceeded'])
      : (refuseApiCall(request) ?? (await answer()));
    for (const [name, value] of counts.flatMap(({ headers }) => Object.entries(headers))) {
      response.headers.set(name, value);
    }
    return response;
  }

  function refuseApiCall({ headers }: Request): Response | null {
    if (fault === 'serverError') return serverError();
    if (fault === 'inactive')
      return refusal(403, 'Forbidden', ['Application', 'Status', 'Inactive']);
    if (oauth.accepts(headers.get('Authorization')?.split('Bearer ')[1] ?? '')) return null;
    return refusal(401, 'Authorization Error', ['Athlete', 'access_token', 'invalid']);
  }

  async function route(call: string, request: Request, url: URL): Promise<Response> {
    const lastPart = url.pathname.split('/').at(-1)!;
    const form = async () => new URLSearchParams(await request.text());
    if (fault === 'signInDown' && /^POST \/(oauth|relay)/.test(call)) return serverError();
    switch (call) {
      case 'GET /oauth/mobile/authorize':
        return oauth.authorize(url.searchParams);
      case 'POST /oauth/token':
        return oauth.token(await form());
      case 'POST /oauth/revoke':
        return oauth.revoke(request.headers.get('Authorization'), (await form()).get('token'));
      case 'POST /relay/exchange':
      case 'POST /relay/refresh':
      case 'POST /relay/revoke':
        return answerAsRelay(oauth, lastPart, request);
      case 'POST /api/v3/uploads':
        return answerApi(request, () => uploads.create(request, fault));
      case 'GET /api/v3/uploads/:id':
        return answerApi(request, () => uploads.read(lastPart, fault));
      case `POST ${CONTROL_PATH}`:
        return Response.json(control(await request.json()));
      default:
        return refusal(404, 'Record Not Found', ['resource', 'path', 'invalid']);
    }
  }

  const send: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const url = new URL(request.url);
    const call = `${request.method} ${url.pathname.replace(/\/\d+$/, '/:id')}`;
    if (fault === 'hang' && call.includes('/api/')) {
      await once(init?.signal ?? request.signal, 'abort');
      throw new TypeError('Aborted');
    }
    const response = await route(call, request, url);
    requests.push({ call, atMs: nowMs(), status: response.status });
    if (fault === 'lostReply' && response.status === 201) throw new TypeError('Connection lost');
    response.headers.set('Date', new Date(nowMs()).toUTCString());
    return response;
  };

  return {
    fetch: send,
    control,
    requests,
    activities: uploads.activities,
    forgetUploads: uploads.forget,
    /** Requests by the app's other riders, who share its limits. */
    addOtherRiders(calls: { uploads?: number; polls?: number }) {
      allCalls.add(nowMs(), (calls.uploads ?? 0) + (calls.polls ?? 0));
      readCalls.add(nowMs(), calls.polls ?? 0);
    },
  };
}
