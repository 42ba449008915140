import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';

import { buildApiError } from '../../../test-support/fake-server';
import { buildTokens } from '../../../test-support/fixtures';
import { renderApp } from '../../../test-support/render-app';

async function signInWithResponse(response: unknown) {
  const app = await renderApp({ identity: null, responses: { 'POST /auth/login': response } });
  fireEvent.changeText(await screen.findByLabelText('Workspace'), 'acme.example');
  fireEvent.changeText(screen.getByLabelText('Email'), 'tomas@acme.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return app;
}

test('signing in stores the tokens in secure storage', async () => {
  const { services } = await signInWithResponse(buildTokens());
  await screen.findByRole('heading', { name: 'Inbox' });
  expect(await services.secureStorage.getItem('tokens')).toContain('initial-refresh');
});

test('the rate limit shows the server message', async () => {
  await signInWithResponse(buildApiError(429, 'rate_limited', { message: 'Too many attempts.' }));
  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});

test('an unreachable server keeps what was typed', async () => {
  await signInWithResponse(new ApiError());
  await screen.findByText(/We can’t reach the server/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tomas@acme.example');
});

test('mobile access turned off during a session shows the blocking screen', async () => {
  await renderApp({ responses: { 'GET /me': buildApiError(403, 'mobile_access_disabled') } });
  expect(
    await screen.findByText('Mobile access is not enabled for this workspace'),
  ).toBeOnTheScreen();
});
