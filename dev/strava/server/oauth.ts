import { CLIENT } from '../controls';
import { invalid, jsonWithIds, refusal } from './replies';

export const ATHLETE_ID = 9007199254740993n;
const TOKEN_LIFE_S = 6 * 3600;

export type OAuth = ReturnType<typeof createOAuth>;

/** Strava's OAuth endpoints, for one athlete. */
export function createOAuth(nowMs: () => number) {
  const codes = new Set<string>();
  const accessExpiriesS = new Map<string, number>();
  let refreshToken: string | null = null;
  let serial = 0;

  function issue() {
    const tokens = {
      token_type: 'Bearer',
      access_token: `access-${++serial}`,
      refresh_token: `refresh-${serial}`,
      expires_at: Math.floor(nowMs() / 1000) + TOKEN_LIFE_S,
      expires_in: TOKEN_LIFE_S,
    };
    accessExpiriesS.set(tokens.access_token, tokens.expires_at);
    refreshToken = tokens.refresh_token;
    return tokens;
  }

  function deauthorize() {
    accessExpiriesS.clear();
    refreshToken = null;
  }

  return {
    deauthorize,
    expireTokens: () => accessExpiriesS.clear(),
    authorized: () => refreshToken !== null,
    accepts: (token: string) => (accessExpiriesS.get(token) ?? 0) > nowMs() / 1000,

    /** The consent page, as the address that each of its choices leads to. */
    authorize(query: URLSearchParams): Response {
      const redirectUri = query.get('redirect_uri') ?? '';
      if (query.get('client_id') !== CLIENT.id) return invalid('Application', 'client_id');
      if (query.get('response_type') !== 'code') return invalid('Authorize', 'response_type');
      if (!/^[\w.+-]+:\/\/localhost\//.test(redirectUri)) {
        return invalid('Application', 'redirect_uri');
      }
      const code = `code-${++serial}`;
      codes.add(code);
      const back = (answer: Record<string, string>) =>
        `${redirectUri}?${new URLSearchParams({ state: query.get('state') ?? '', ...answer })}`;
      return Response.json({
        authorize: back({ code, scope: `read,${query.get('scope')}` }),
        untick: back({ code, scope: 'read' }),
        deny: back({ error: 'access_denied' }),
      });
    },

    token(form: URLSearchParams): Response {
      if (form.get('client_id') !== CLIENT.id) return invalid('Application', 'client_id');
      if (form.get('client_secret') !== CLIENT.secret) return wrongSecret();
      if (form.get('grant_type') === 'refresh_token') {
        const known = refreshToken !== null && form.get('refresh_token') === refreshToken;
        return known ? Response.json(issue()) : invalid('RefreshToken', 'refresh_token');
      }
      if (form.get('grant_type') !== 'authorization_code') return invalid('OAuth', 'grant_type');
      if (!codes.delete(form.get('code') ?? '')) return invalid('AuthorizationCode', 'code');
      return jsonWithIds({ ...issue(), athlete: { id: ATHLETE_ID, city: 'Girona', weight: 75 } });
    },

    revoke(authorization: string | null, token: string | null): Response {
      if (authorization !== basicAuthorization()) return wrongSecret();
      if (!token) return invalid('OAuth', 'token');
      if (token === refreshToken || accessExpiriesS.has(token)) deauthorize();
      return new Response();
    },
  };
}

export function basicAuthorization(): string {
  return `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`;
}

function wrongSecret(): Response {
  return refusal(401, 'Authorization Error', ['Application', '', 'invalid']);
}
