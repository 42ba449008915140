import { fireEvent, screen } from '@testing-library/react-native';

import type { Approval } from '@/api/schema';

import { buildApiError, type Responses } from '../../../../test-support/fake-server';
import { buildPage } from '../../../../test-support/fixtures';
import { renderApp } from '../../../../test-support/render-app';

function buildApproval(number: number): Approval {
  return {
    id: `approval-${number}`,
    number,
    subject: `Order ${number}.`,
    amount: null,
    status: 'pending',
    requesterId: 'user-2',
    requesterName: 'Priya Nair',
    ownerId: 'user-1',
    ownerName: 'Tomas Berg',
    escalatedToId: null,
    escalatedToName: null,
    stepNumber: 1,
    stepCount: 1,
    deadline: '2100-01-01T00:00:00Z',
    createdAt: '2020-01-01T00:00:00Z',
    decidedAt: null,
    escalatesAt: null,
    version: 1,
  };
}

async function renderQueue(approvalCount: number, responses?: Responses) {
  const approvals = Array.from({ length: approvalCount }, (_, index) => buildApproval(index + 1));
  await renderApp({
    url: '/approvals',
    responses: { 'GET /approvals': buildPage(approvals), ...responses },
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a screen reader action selects a row', async () => {
  await renderQueue(2);
  const row = await screen.findByRole('button', { name: /Order 1\./ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  expect(await screen.findByRole('checkbox', { name: /Order 1\./ })).toBeChecked();
});

test('a selection holds at most 50 approvals', async () => {
  await renderQueue(51);
  await pressButton('Select');
  await pressButton('First 50');
  expect(await screen.findByText('50 selected')).toBeOnTheScreen();
});

test('a failed bulk approval is reported, and can be confirmed again', async () => {
  const failure = buildApiError(507, 'storage_full', { message: 'The server is out of storage.' });
  await renderQueue(2, { 'POST /approvals/bulk-approval': failure });
  for (const name of ['Select', 'Select all', 'Approve 2', 'Confirm 2 approvals']) {
    await pressButton(name);
  }
  expect(await screen.findByText('The server is out of storage.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm 2 approvals' })).toBeEnabled();
});

test('an approver who manages nobody has no team view', async () => {
  await renderQueue(1);
  expect(await screen.findByText('Earliest deadline first')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
});
