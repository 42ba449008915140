import { approvals } from './approvals';
import { common } from './common';
import { directory } from './directory';
import { inbox } from './inbox';
import { more } from './more';
import { settings } from './settings';
import { signIn } from './sign-in';

export const en = { approvals, common, directory, inbox, more, settings, signIn };
