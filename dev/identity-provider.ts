/** A real OpenID Connect provider on loopback. Its sign-in page lists its accounts. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import Provider from 'oidc-provider';

const CLIENT = { clientId: 'countersign', clientSecret: 'development-client-secret' };
const LIFETIME_SECONDS = 600;

export type IdentityProvider = {
  /** The `sso` field of `POST /dev/workspaces`. */
  settings: { issuer: string; clientId: string; clientSecret: string };
  stop: () => Promise<void>;
};

type Options = { port: number; serverUrl: string; emails: string[] };

function renderAccountChooser(emails: string[]): string {
  const buttons = emails.map((email) => `<button name="email" value="${email}">${email}</button>`);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Local identity provider</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>form{display:grid;gap:8px;max-width:360px;margin:auto;font:15px system-ui}button{min-height:44px;font:inherit}</style>
    <form><h1>Local identity provider</h1>${buttons.join('')}<button name="cancel">Cancel</button></form>`;
}

async function handleInteraction(
  provider: Provider,
  emails: string[],
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const query = new URL(request.url ?? '', provider.issuer).searchParams;
  const accountId = query.get('email');
  if (query.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  if (!accountId) {
    response.setHeader('Content-Type', 'text/html').end(renderAccountChooser(emails));
    return;
  }
  const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
  grant.addOIDCScope('openid email');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  await provider.interactionFinished(request, response, result);
}

export async function startIdentityProvider({
  port,
  serverUrl,
  emails,
}: Options): Promise<IdentityProvider> {
  const issuer = `http://127.0.0.1:${port}`;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const models = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        redirect_uris: [`${serverUrl}/auth/sso/callback`],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(models.map((model) => [model, LIFETIME_SECONDS])),
  });

  const handleProtocol = provider.callback();
  const server = createServer((request, response) => {
    // Without its session cookie, the provider asks for an account on every sign-in.
    request.headers.cookie = request.headers.cookie?.replace(/\b_session[^;]*;? ?/g, '');
    if (!request.url?.startsWith('/interaction/')) return void handleProtocol(request, response);
    handleInteraction(provider, emails, request, response).catch((error: unknown) =>
      response.writeHead(400).end(String(error)),
    );
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    settings: { issuer, ...CLIENT },
    stop: async () => {
      server.closeAllConnections();
      if (server.listening) await once(server.close(), 'close');
    },
  };
}
