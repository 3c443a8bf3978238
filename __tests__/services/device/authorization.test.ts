import {authorize} from 'react-native-app-auth';

import {authorization} from '../../../services/device/authorization';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const authorizeMock = authorize as jest.Mock;
const REQUEST = {
  authorizationEndpoint: 'https://id.example.org/auth',
  tokenEndpoint: 'https://id.example.org/token',
  clientId: 'strandline',
  scopes: ['openid'],
  nonce: 'nonce-1',
};

function rejectAuthorization(code: string, message: string) {
  authorizeMock.mockRejectedValueOnce(
    Object.assign(new Error(message), {code}),
  );
}

beforeEach(() => {
  authorizeMock.mockResolvedValue({
    authorizationCode: 'code-1',
    codeVerifier: 'verifier-1',
    accessToken: '',
  });
});

test('returns the code and the PKCE verifier', async () => {
  expect(await authorization.requestGrant(REQUEST)).toEqual({
    code: 'code-1',
    codeVerifier: 'verifier-1',
    redirectUri: 'org.strandline.app:/oauthredirect',
  });
});

test('asks for a fresh login with the nonce and leaves the exchange to the server', async () => {
  await authorization.requestGrant(REQUEST);
  expect(authorizeMock.mock.lastCall[0]).toMatchObject({
    skipCodeExchange: true,
    additionalParameters: {nonce: 'nonce-1', prompt: 'login'},
  });
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  ],
  ['access_denied', 'End-User aborted interaction'],
])('treats %s "%s" as a cancellation', async (code, message) => {
  rejectAuthorization(code, message);
  expect(await authorization.requestGrant(REQUEST)).toBeNull();
});

test('rejects on any other failure', async () => {
  rejectAuthorization(
    'authentication_failed',
    '(org.openid.appauth.general error -5.)',
  );
  await expect(authorization.requestGrant(REQUEST)).rejects.toThrow('error -5');
});
