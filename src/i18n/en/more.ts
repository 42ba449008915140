export const more = {
  work: 'Work',
  workspace: 'Workspace',
  openCount: '{{count}} open',
  requests: 'Requests',
  myApprovalRequests: 'My approval requests',
  projects: 'Projects',
  routines: 'Routines',
  directory: 'Directory',
  documents: 'Documents',
  reports: 'Reports',
  auditLog: 'Audit log',
} as const;
