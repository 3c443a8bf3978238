import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';

import escapeHtml from 'escape-html';
import type Provider from 'oidc-provider';
import type {Configuration} from 'oidc-provider';

import {sendHtmlPage} from '../html-page';
import {startListening} from '../stack/ports';
import {CLIENT_ID} from './client';
import {sendLoginPage} from './login-page';

export interface OidcProviderOptions {
  issuerUrl: string;
  bindAddress: string;
  redirectUris: string[];
}

const LIFETIME_SECONDS = 3600;

function sendErrorPage(response: ServerResponse, description: string): void {
  response.statusCode = 400;
  sendHtmlPage(
    response,
    'Sign-in failed',
    `<p>${escapeHtml(description)}. Close this window and sign in again.</p>`,
  );
}

function createConfiguration(redirectUris: string[]): Configuration {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: redirectUris,
      },
    ],
    claims: {email: ['email'], profile: ['name']},
    cookies: {keys: [randomUUID()], long: {sameSite: 'lax'}},
    features: {devInteractions: {enabled: false}},
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({sub: accountId}),
    }),
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    renderError(context, {error, error_description}) {
      context.respond = false;
      sendErrorPage(context.res, error_description ?? error);
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

/** Accepts any login without a password, and consents to every requested scope. */
async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {params} = await provider.interactionDetails(request, response);
  const accountId = new URLSearchParams(await text(request))
    .get('login')
    ?.trim()
    .toLowerCase();
  if (!accountId) {
    sendLoginPage(response);
    return;
  }
  const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
  grant.addOIDCScope(String(params.scope));
  await provider.interactionFinished(request, response, {
    login: {accountId},
    consent: {grantId: await grant.save()},
  });
}

/** Resolves to a function that stops the provider. */
export async function startOidcProvider({
  issuerUrl,
  bindAddress,
  redirectUris,
}: OidcProviderOptions): Promise<() => Promise<void>> {
  // A static import would have tsx transpile every file of this ES module package to CommonJS.
  const {default: OidcProvider} = await import('oidc-provider');
  const provider = new OidcProvider(
    issuerUrl,
    createConfiguration(redirectUris),
  );
  const handleProtocolRequest = provider.callback();
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      handleInteraction(provider, request, response).catch(error =>
        sendErrorPage(response, String(error)),
      );
    } else {
      void handleProtocolRequest(request, response);
    }
  });
  return startListening(server, Number(new URL(issuerUrl).port), bindAddress);
}
