import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChannel, buildMessage } from '../../../../test-support/chat';
import { buildApiError, type Responses } from '../../../../test-support/fake-server';
import { buildPage } from '../../../../test-support/fixtures';
import { renderApp } from '../../../../test-support/render-app';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const SEND_ROUTE = 'POST /conversations/conversation-1/messages';

async function renderConversation(responses?: Responses) {
  const result = await renderApp({
    url: '/conversations/conversation-1',
    responses: {
      'GET /conversations/conversation-1': buildChannel(),
      'GET /conversations/conversation-1/messages': buildPage([buildMessage(1)]),
      ...responses,
    },
  });
  await screen.findByText('Pallet 1');
  return result;
}

function storeMessage({ clientId, body }: { clientId: string; body: string }) {
  return buildMessage(2, { authorId: 'user-1', clientId, body });
}

async function sendPickedFile() {
  fireEvent.press(screen.getByRole('button', { name: 'Attach' }));
  fireEvent.press(await screen.findByRole('button', { name: /Choose a file/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
}

test('a screen reader action opens the actions of a message', async () => {
  await renderConversation();
  fireEvent(screen.getByText('Pallet 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(await screen.findByRole('button', { name: 'Ask for approval' })).toBeOnTheScreen();
});

test('a message over the limit says so and cannot be sent', async () => {
  await renderConversation();
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(10_001));
  expect(screen.getByText('Use at most 10000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a refused message shows Failed, and can be sent again', async () => {
  const answerSend = jest.fn().mockImplementation(storeMessage);
  answerSend.mockReturnValueOnce(buildApiError(422, 'validation_failed'));
  await renderConversation({ [SEND_ROUTE]: answerSend });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Gate B is open');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Failed');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('the local file stays while its message is not acknowledged', async () => {
  const { services } = await renderConversation({
    [SEND_ROUTE]: buildApiError(422, 'validation_failed'),
  });
  await sendPickedFile();
  await screen.findByText('Failed');
  expect(services.files.uploadFile).toHaveBeenCalled();
  expect(services.files.deleteStoredFile).not.toHaveBeenCalled();
});

test('the local file is deleted once its message is acknowledged', async () => {
  const { services } = await renderConversation({ [SEND_ROUTE]: storeMessage });
  await sendPickedFile();
  await waitFor(() => expect(services.files.deleteStoredFile).toHaveBeenCalledTimes(1));
});

test('a direct conversation with a deactivated person has no composer', async () => {
  const direct = buildChannel({ kind: 'direct', name: 'Leo Martin', peerId: 'user-3' });
  await renderConversation({ 'GET /conversations/conversation-1': direct });
  expect(screen.getByText('Leo Martin is no longer in this workspace.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
