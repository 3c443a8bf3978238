import type {AuthorizationAdapter} from '../../../services/adapters';
import {createAuthorizationUrl} from '../../authorization-request';

const POPUP_POLL_INTERVAL_MS = 200;

/** Resolves to the query that `callback.html` posts, or to null if the user closes `popup`. */
function waitForRedirect(popup: Window): Promise<URLSearchParams | null> {
  return new Promise(resolve => {
    const pollTimer = setInterval(() => {
      if (popup.closed) {
        finishWaiting(null);
      }
    }, POPUP_POLL_INTERVAL_MS);

    function handleMessage({source, origin, data}: MessageEvent): void {
      if (source === popup && origin === location.origin) {
        finishWaiting(new URLSearchParams(data.authorizationResponse));
      }
    }

    function finishWaiting(query: URLSearchParams | null): void {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(query);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const authorization: AuthorizationAdapter = {
  async requestGrant(request) {
    const redirectUri = `${location.origin}/callback.html`;
    const {url, codeVerifier, state} = await createAuthorizationUrl(
      request,
      redirectUri,
    );
    const popup = window.open(url, '_blank', 'popup,width=420,height=680');
    if (popup === null) {
      throw new Error('The browser blocked the sign-in popup');
    }
    const query = await waitForRedirect(popup);
    if (query === null) {
      return null;
    }
    const code = query.get('code');
    if (code === null || query.get('state') !== state) {
      throw new Error(
        `Authorization failed: ${query.get('error') ?? 'state does not match'}`,
      );
    }
    return {code, codeVerifier, redirectUri};
  },
};
