import type {
  AuthorizationGrant,
  AuthorizationRequest,
} from '../../services/adapters';
import {createAuthorizationUrl} from '../authorization-request';
import {PHONE_REDIRECT_URI} from './client';

/** Completes the provider's login page over HTTP, as a phone's browser would. */
export async function requestGrantHeadlessly(
  request: AuthorizationRequest,
  login: string,
): Promise<AuthorizationGrant> {
  const cookies: string[] = [];

  async function fetchRedirectUrl(url: URL, init?: RequestInit): Promise<URL> {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: {Cookie: cookies.join('; ')},
    });
    cookies.push(
      ...response.headers
        .getSetCookie()
        .map(cookie => cookie.replace(/;.*/, '')),
    );
    const redirectLocation = response.headers.get('Location');
    if (redirectLocation === null) {
      throw new Error(
        `Expected a redirect from ${url.pathname}, received status ${response.status}`,
      );
    }
    return new URL(redirectLocation, url);
  }

  const {url, codeVerifier} = await createAuthorizationUrl(
    request,
    PHONE_REDIRECT_URI,
  );
  const loginPageUrl = await fetchRedirectUrl(url);
  const resumeUrl = await fetchRedirectUrl(loginPageUrl, {
    method: 'POST',
    body: new URLSearchParams({login}),
  });
  const callbackUrl = await fetchRedirectUrl(resumeUrl);
  const code = callbackUrl.searchParams.get('code');
  if (code === null) {
    throw new Error(`Expected an authorization code in ${callbackUrl}`);
  }
  return {code, codeVerifier, redirectUri: PHONE_REDIRECT_URI};
}
