import { openSettings } from '../support/accounts';
import { findButton, signIn, tapButton } from '../support/device';
import { expect } from '../support/fixtures';
import { configurePushGateway } from '../support/pushes';
import { captureScreen, test } from '../support/screenshots';

test('permission offered, then denied', async ({ page, sample }) => {
  await configurePushGateway(page, {
    state: { permission: 'undetermined', promptAnswer: 'denied' },
  });
  await signIn(page, sample.people.maya);
  await expect(findButton(page, 'Turn on alerts')).toBeVisible();
  await captureScreen(page, 'inbox-alert-offer');
  await tapButton(page, 'Turn on alerts');
  await openSettings(page);
  await captureScreen(page, 'settings-notifications-denied');
});
