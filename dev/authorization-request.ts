import type {AuthorizationRequest} from '../services/adapters';

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Builds the URL that react-native-app-auth opens on a phone. Runs in Node and in a browser. */
export async function createAuthorizationUrl(
  request: AuthorizationRequest,
  redirectUri: string,
): Promise<{url: URL; codeVerifier: string; state: string}> {
  const codeVerifier = encodeBase64Url(
    crypto.getRandomValues(new Uint8Array(32)),
  );
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  const state = crypto.randomUUID();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: request.clientId,
    redirect_uri: redirectUri,
    scope: request.scopes.join(' '),
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    nonce: request.nonce,
    prompt: 'login',
    state,
  });
  return {
    url: new URL(`?${query}`, request.authorizationEndpoint),
    codeVerifier,
    state,
  };
}
