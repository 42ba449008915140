import { createWorkspace, setClockOffset } from '../development-api';
import type { IdentityProvider } from '../identity-provider';
import { listApprovalEvents } from './approvals';
import { listChatEvents } from './chat';
import { listDocumentEvents } from './documents';
import { listProjectEvents } from './projects';
import { listRequestEvents } from './requests';
import { listTaskEvents } from './tasks';
import type { SeedContext } from './history';
import { emptyWorkspace, mobileDisabledWorkspace, sampleWorkspace } from './workspaces';

const HISTORY_HOURS = 45 * 24;
const EVENT_SOURCES = [
  listApprovalEvents,
  listChatEvents,
  listDocumentEvents,
  listProjectEvents,
  listRequestEvents,
  listTaskEvents,
];

/** Creates the three workspaces, and replays the sample's history through the API in time order. */
export async function seedServer(
  serverUrl: string,
  sso?: IdentityProvider['settings'],
): Promise<SeedContext> {
  await setClockOffset(serverUrl, -HISTORY_HOURS * 3600);
  const { people } = await createWorkspace(serverUrl, {
    ...sampleWorkspace,
    settings: { ...sampleWorkspace.settings, sso },
  });
  await createWorkspace(serverUrl, emptyWorkspace);
  await createWorkspace(serverUrl, mobileDisabledWorkspace);

  const context = { serverUrl, people };
  const events = EVENT_SOURCES.flatMap((listEvents) => listEvents(context));
  for (const event of events.sort((a, b) => b.hoursAgo - a.hoursAgo)) {
    await setClockOffset(serverUrl, -event.hoursAgo * 3600);
    await event.run();
  }
  await setClockOffset(serverUrl, 0);
  return context;
}
