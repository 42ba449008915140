export const directory = {
  roles: {
    member: 'Member',
    approver: 'Approver',
    manager: 'Manager',
    auditor: 'Auditor',
    admin: 'Admin',
  },
  yourManager: 'Your manager',
  noMatch: 'Nobody matches that.',
  nobodyAvailable: 'There’s nobody to choose here yet. Ask your admin to add people.',
  typeToFindMore: 'Type a name to find more people.',
} as const;
