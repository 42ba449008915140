import { randomUUID } from 'node:crypto';

import { createWorkspace } from '../../dev/development-api';
import { getTimeInHours } from '../../dev/seed/history';
import { findButton, openTab, signIn, tapButton } from '../support/device';
import { captureScreen, test } from '../support/screenshots';

const LONG_TITLE = 'Replace the hydraulic leveller and both door seals at loading dock 3 '
  .repeat(3)
  .slice(0, 200);
const ARABIC_TITLE = 'استبدال رافعة الرصيف الثالث قبل وصول شحنة الميناء يوم الخميس';

async function createLongTextWorkspace(serverUrl: string) {
  const domain = `${randomUUID().slice(0, 8)}.example`;
  const team = 'International Cold Chain Operations and Compliance';
  const { people } = await createWorkspace(serverUrl, {
    domain,
    name: 'Nordwestdeutsche Kühlhaus- und Speditionsgesellschaft',
    members: {
      manager: {
        email: `manager@${domain}`,
        name: 'Maximiliana Featherstonehaugh-Cholmondeley',
        role: 'admin',
        team,
      },
      member: {
        email: `member@${domain}`,
        name: 'عبد الرحمن بن محمد بن عبد العزيز الهاشمي',
        role: 'member',
        team,
      },
    },
    settings: { requestTypes: [{ name: LONG_TITLE.slice(0, 80), slaHours: 10, fieldSchema: [] }] },
  });
  const { api } = people.member;
  const managerId = people.manager.id;
  const typeId = (await api.get('/request-types')).items[0]!.id;
  for (const title of [ARABIC_TITLE, LONG_TITLE]) {
    const amount = { minorUnits: 123_456_789_012, currency: 'USD' };
    const deadline = getTimeInHours(70);
    await api.post('/approvals', {
      body: {
        clientId: randomUUID(),
        subject: title,
        summary: title,
        amount,
        deadline,
        approverIds: [managerId],
      },
    });
    await api.post('/tasks', {
      body: {
        clientId: randomUUID(),
        title,
        assigneeId: managerId,
        priority: 'urgent',
        dueAt: deadline,
      },
    });
    await api.post('/requests', { body: { clientId: randomUUID(), title, typeId, fields: {} } });
    const { id } = await api.post('/conversations', {
      body: { kind: 'channel', name: title.slice(0, 60), memberIds: [managerId] },
    });
    await api.post('/conversations/{id}/messages', {
      path: { id },
      body: { clientId: randomUUID(), body: title },
    });
  }
  return people.manager;
}

for (const width of [320, 430]) {
  test(`long and right-to-left text at ${width} points`, async ({ page, server }) => {
    await page.setViewportSize({ width, height: width === 320 ? 640 : 932 });
    const captureList = async (name: string) => {
      await captureScreen(page, `long-${width}-${name}`);
      await findButton(page, /Replace the hydraulic/)
        .first()
        .click();
      await captureScreen(page, `long-${width}-${name}-detail`);
      await tapButton(page, 'Back');
    };
    await signIn(page, await createLongTextWorkspace(server.url));
    await captureScreen(page, `long-${width}-inbox`);
    for (const tab of ['Approvals', 'Tasks', 'Chat']) {
      await openTab(page, tab);
      await captureList(tab.toLowerCase());
    }
    await openTab(page, 'More');
    await captureScreen(page, `long-${width}-more`);
    await tapButton(page, /^Requests/);
    await openTab(page, 'To handle');
    await captureList('requests');
  });
}
