import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestType } from '@/api/schema';

import { buildApiError } from '../../../../test-support/fake-server';
import { buildPage } from '../../../../test-support/fixtures';
import { renderApp } from '../../../../test-support/render-app';

const requestType: RequestType = {
  id: 'type-1',
  name: 'Equipment repair',
  slaHours: 10,
  assignedTeam: 'Maintenance',
  fieldSchema: [{ key: 'asset', label: 'Asset', type: 'text', required: true }],
};

async function submitForm(responses: Record<string, unknown>) {
  const app = await renderApp({
    url: '/requests/new?title=Scanner%20down&sourceMessageId=message-1',
    responses: { 'GET /request-types': buildPage([requestType]), ...responses },
  });
  fireEvent.press(await screen.findByRole('button', { name: /Equipment repair/ }));
  fireEvent.changeText(await screen.findByLabelText('Asset'), 'SC-14');
  fireEvent.press(screen.getByRole('button', { name: 'Submit request' }));
  return app;
}

const fieldError = buildApiError(422, 'validation_failed', {
  fieldErrors: { 'fields.asset': 'Enter a number.' },
});

test('the server’s field error shows beside its field, and the answer is kept', async () => {
  await submitForm({ 'POST /requests': fieldError });
  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Asset')).toHaveDisplayValue('SC-14');
});

test('the title and source message of the link are submitted', async () => {
  const { requests } = await submitForm({ 'POST /requests': fieldError });
  await screen.findByText('Enter a number.');
  expect(requests.find(({ route }) => route === 'POST /requests')?.body).toMatchObject({
    title: 'Scanner down',
    sourceMessageId: 'message-1',
    fields: { asset: 'SC-14' },
  });
});

test('a field added since the form opened appears after the refusal', async () => {
  const addedField = { key: 'bay', label: 'Bay', type: 'text', required: true } as const;
  let fieldSchema = requestType.fieldSchema;
  await submitForm({
    'GET /request-types': () => buildPage([{ ...requestType, fieldSchema }]),
    'POST /requests': () => {
      fieldSchema = [...fieldSchema, addedField];
      const fieldErrors = { 'fields.bay': 'This is required.' };
      return buildApiError(422, 'validation_failed', { fieldErrors });
    },
  });
  expect(await screen.findByLabelText('Bay')).toBeOnTheScreen();
  expect(screen.getByLabelText('Asset')).toHaveDisplayValue('SC-14');
});
