/** The application that the stand-in server knows. */
export const CLIENT = { id: '4242', secret: 'stand-in-secret' };

export const CONTROL_PATH = '/stand-in';

export const FAULTS = {
  Working: 'none',
  'Server errors': 'serverError',
  'Over its rate limit': 'rateLimit',
  'Never answers': 'hang',
  'Replies get lost': 'lostReply',
  'Slow to process': 'slow',
  'Rejects files': 'rejectFiles',
  'App inactive': 'inactive',
  'Sign-in down': 'signInDown',
} as const;

/** What the rider does on Strava's consent page. */
export const CONSENTS = {
  Authorizes: 'authorize',
  'Unticks uploads': 'untick',
  Declines: 'deny',
  'Closes the page': 'close',
} as const;

export type Fault = (typeof FAULTS)[keyof typeof FAULTS];
export type Consent = (typeof CONSENTS)[keyof typeof CONSENTS];

export interface Activity {
  id: string;
  name: string;
  externalId: string;
  startedAt: string;
  distanceM: number;
}

/** Posted to `CONTROL_PATH`, which answers with the `ServerState`. */
export interface Command {
  fault?: Fault;
  action?: 'expireTokens' | 'deauthorize';
}

export interface ServerState {
  fault: Fault;
  authorized: boolean;
  activities: Activity[];
}
