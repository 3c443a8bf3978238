import {authorize} from 'react-native-app-auth';

import type {AuthorizationAdapter} from '../adapters';

const REDIRECT_URI = 'org.strandline.app:/oauthredirect';

/**
 * The library has no error code for a closed browser. The iOS message is
 * localised, apart from AppAuth's error domain and its code, -3.
 */
function isCancellation(error: Error): boolean {
  const {message} = error;
  return (
    ('code' in error && error.code === 'access_denied') ||
    message === 'User cancelled flow' ||
    (message.includes('org.openid.appauth.general') && /-3\b/.test(message))
  );
}

export const authorization: AuthorizationAdapter = {
  async requestGrant({
    authorizationEndpoint,
    tokenEndpoint,
    clientId,
    scopes,
    nonce,
  }) {
    try {
      const {authorizationCode, codeVerifier} = await authorize({
        serviceConfiguration: {authorizationEndpoint, tokenEndpoint},
        clientId,
        scopes,
        redirectUrl: REDIRECT_URI,
        additionalParameters: {nonce, prompt: 'login'},
        skipCodeExchange: true,
        // With `prompt=login`, sharing Safari's cookies would only add a consent alert.
        iosPrefersEphemeralSession: true,
      });
      if (!authorizationCode || !codeVerifier) {
        throw new Error(
          'The authorization result lacks authorizationCode or codeVerifier',
        );
      }
      return {code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI};
    } catch (error) {
      if (error instanceof Error && isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
