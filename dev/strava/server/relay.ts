import { CLIENT } from '../controls';
import { ATHLETE_ID, basicAuthorization, type OAuth } from './oauth';

/** Answers as server/strava-relay does, so that neither the workbench nor `npm test` needs .NET. */
export async function answerAsRelay(oauth: OAuth, route: string, request: Request) {
  const body: Record<string, string> = await request.json();
  if (route === 'revoke') {
    oauth.revoke(basicAuthorization(), body.token ?? null);
    return new Response(null, { status: 204 });
  }
  const reply = oauth.token(
    new URLSearchParams({
      ...body,
      client_id: CLIENT.id,
      client_secret: CLIENT.secret,
      grant_type: route === 'exchange' ? 'authorization_code' : 'refresh_token',
    }),
  );
  if (!reply.ok) return Response.json({ error: 'invalid_grant' }, { status: 400 });
  const { access_token, refresh_token, expires_at, athlete } = await reply.json();
  return Response.json({
    access_token,
    refresh_token,
    expires_at,
    athlete: athlete && { id: String(ATHLETE_ID) },
  });
}
