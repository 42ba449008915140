import { absence } from './absence';
import { account } from './account';
import { alerts } from './alerts';
import { approvals } from './approvals';
import { attachments } from './attachments';
import { audit } from './audit';
import { chat } from './chat';
import { common } from './common';
import { directory } from './directory';
import { documents } from './documents';
import { inbox } from './inbox';
import { more } from './more';
import { outbox } from './outbox';
import { projects } from './projects';
import { reports } from './reports';
import { requests } from './requests';
import { routines } from './routines';
import { search } from './search';
import { settings } from './settings';
import { tasks } from './tasks';
import { signIn } from './sign-in';

export const en = {
  absence,
  account,
  alerts,
  approvals,
  attachments,
  audit,
  chat,
  common,
  directory,
  documents,
  inbox,
  more,
  outbox,
  projects,
  reports,
  requests,
  routines,
  search,
  settings,
  signIn,
  tasks,
};
