import type { Basics } from '../basics';
import type { StravaPlatform } from './platform';

const UPLOAD_SCOPE = 'activity:write';

export type AuthorizeNeeds = Pick<Basics, 'newId'> &
  Pick<StravaPlatform, 'stravaConfig' | 'signInWithBrowser'>;

/** Asks the rider in the system browser. Gives Strava's single-use code, or null if they decline. */
export async function authorize(needs: AuthorizeNeeds): Promise<string | null> {
  const { siteUrl, clientId, redirectUri } = needs.stravaConfig();
  const state = needs.newId();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    // Otherwise a rider who once unticked uploads might not be asked again.
    approval_prompt: 'force',
    scope: UPLOAD_SCOPE,
    state,
  });
  const url = await needs.signInWithBrowser(
    `${siteUrl}/oauth/mobile/authorize?${query}`,
    redirectUri,
  );
  if (url === null) return null;

  const answer = new URL(url).searchParams;
  if (answer.get('error') === 'access_denied') return null;
  const code = answer.get('code');
  if (!code || answer.get('state') !== state) {
    throw new Error('The answer did not belong to this sign-in. Connect again.');
  }
  if (!answer.get('scope')?.split(/[ ,]/).includes(UPLOAD_SCOPE)) {
    throw new Error('Uploading was not allowed. Connect again, and leave its box ticked.');
  }
  return code;
}
