import { type MemberFixture, TEST_MFA_SECRET, type WorkspaceFixture } from '../development-api';
import { sampleRequestSettings } from './request-types';

const ADMIN = 'admin@northgate.example';
const MANAGER = 'manager@northgate.example';
const MFA_LOGIN = 'mfa@northgate.example';

const sampleMembers = {
  maya: {
    email: MANAGER,
    name: 'Maya Okafor',
    role: 'manager',
    title: 'Operations manager',
    team: 'Operations',
    managerEmail: ADMIN,
  },
  tomas: {
    email: 'approver@northgate.example',
    name: 'Tomas Berg',
    role: 'approver',
    title: 'Shift lead',
    team: 'Operations',
    managerEmail: MANAGER,
  },
  priya: {
    email: 'member@northgate.example',
    name: 'Priya Nair',
    role: 'member',
    title: 'Dock coordinator',
    team: 'Operations',
    managerEmail: MANAGER,
  },
  omar: {
    email: 'auditor@northgate.example',
    name: 'Omar Haddad',
    role: 'auditor',
    title: 'Internal auditor',
    team: 'Finance',
    managerEmail: ADMIN,
  },
  ruth: { email: ADMIN, name: 'Ruth Adler', role: 'admin', title: 'Operations director' },
  leo: {
    email: 'leo@northgate.example',
    name: 'Leo Martin',
    role: 'member',
    title: 'Maintenance technician',
    team: 'Maintenance',
    managerEmail: MANAGER,
  },
  hana: {
    email: 'hana@northgate.example',
    name: 'Hana Sato',
    role: 'member',
    title: 'Gate clerk',
    team: 'Operations',
    managerEmail: MANAGER,
  },
  sam: {
    email: 'sam@northgate.example',
    name: 'Sam Kwan',
    role: 'approver',
    title: 'Financial controller',
    team: 'Finance',
    managerEmail: ADMIN,
  },
  dan: {
    email: 'dan@northgate.example',
    name: 'Dan Cole',
    role: 'manager',
    title: 'Site manager',
    team: 'Maintenance',
    managerEmail: ADMIN,
  },
  ines: {
    email: 'ines@northgate.example',
    name: 'Inês Duarte',
    role: 'approver',
    title: 'Procurement lead',
    team: 'Finance',
    managerEmail: ADMIN,
  },
  nadia: {
    email: MFA_LOGIN,
    name: 'Nadia Petrova',
    role: 'approver',
    title: 'Treasury analyst',
    team: 'Finance',
    managerEmail: ADMIN,
  },
} satisfies Record<string, MemberFixture>;

export type SamplePersonKey = keyof typeof sampleMembers;

export const sampleWorkspace: WorkspaceFixture<SamplePersonKey> = {
  domain: 'northgate.example',
  name: 'Northgate Logistics',
  members: sampleMembers,
  settings: { ...sampleRequestSettings, mfaSecrets: { [MFA_LOGIN]: TEST_MFA_SECRET } },
};

export const emptyWorkspace: WorkspaceFixture<'maya' | 'noor'> = {
  domain: 'harbor.example',
  name: 'Harbor Cold Chain',
  members: {
    maya: { email: MANAGER, name: 'Maya Okafor', role: 'approver' },
    noor: { email: 'admin@harbor.example', name: 'Noor Rahman', role: 'admin' },
  },
};

export const mobileDisabledWorkspace: WorkspaceFixture<'felix'> = {
  domain: 'ridgeway.example',
  name: 'Ridgeway Freight',
  members: { felix: { email: 'admin@ridgeway.example', name: 'Felix Brandt', role: 'admin' } },
  settings: { mobileEnabled: false },
};
