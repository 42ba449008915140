import { screen } from '@testing-library/react-native';

import { createTestBiometrics } from '../../../test-support/account-services';
import { renderApp } from '../../../test-support/render-app';

test.each([
  ['notEnrolled', /Add a face or fingerprint/],
  ['unsupported', /no secure face or fingerprint unlock/],
] as const)(
  'the lock toggle explains biometrics that are %s',
  async (availability, explanation) => {
    const biometrics = createTestBiometrics();
    biometrics.getAvailability.mockResolvedValue(availability);
    await renderApp({ url: '/settings', services: { biometrics } });
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText('Biometric lock')).toBeDisabled();
  },
);

test('an account without a password is not asked for its current one', async () => {
  const security = { hasPassword: false, minimumPasswordLength: 12 };
  await renderApp({ url: '/account/password', responses: { 'GET /account/security': security } });
  await screen.findByLabelText('New password');
  expect(screen.queryByLabelText('Current password')).toBeNull();
});
