import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InboxItem } from '@/api/schema';

import { buildApiError } from '../../../test-support/fake-server';
import { buildPage } from '../../../test-support/fixtures';
import { renderApp } from '../../../test-support/render-app';

const item: InboxItem = {
  id: 'item-1',
  targetType: 'approval',
  targetId: 'approval-1',
  reason: 'escalated',
  isUrgent: true,
  title: 'Emergency repair',
  context: null,
  amount: null,
  dueAt: null,
  read: false,
  snoozedUntil: null,
  createdAt: new Date().toISOString(),
};

async function markReadByAccessibilityAction() {
  const row = await screen.findByRole('button', { name: /Emergency repair/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Read' } });
}

test('an empty inbox says that nothing needs the user', async () => {
  await renderApp({ responses: { 'GET /inbox': buildPage() } });
  expect(await screen.findByText('Nothing needs you right now.')).toBeOnTheScreen();
});

test('urgent items have their own section', async () => {
  await renderApp({ responses: { 'GET /inbox': buildPage([item]) } });
  expect(await screen.findByRole('heading', { name: 'Urgent' })).toBeOnTheScreen();
});

test('a screen reader action marks an item read', async () => {
  const { requests } = await renderApp({
    responses: { 'GET /inbox': buildPage([item]), 'PATCH /inbox/item-1': item },
  });
  await markReadByAccessibilityAction();
  await waitFor(() =>
    expect(requests).toContainEqual({ route: 'PATCH /inbox/item-1', body: { read: true } }),
  );
});

test('a failed update is reported', async () => {
  const failure = buildApiError(507, 'storage_full', { message: 'The server is out of storage.' });
  await renderApp({
    responses: { 'GET /inbox': buildPage([item]), 'PATCH /inbox/item-1': failure },
  });
  await markReadByAccessibilityAction();
  expect(await screen.findByText('The server is out of storage.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce(buildApiError(422, 'validation_failed'))
    .mockReturnValue(buildPage([item]));
  await renderApp({ responses: { 'GET /inbox': respond } });
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Emergency repair')).toBeOnTheScreen();
});
