export const alerts = {
  channels: { urgent: 'Urgent', updates: 'Updates' },
  permission: {
    undetermined: {
      title: 'Know before it’s late',
      hint: 'Get an alert when work is blocked or running out of time.',
    },
    denied: {
      title: 'Notifications are off on this phone',
      hint: 'Everything still reaches your inbox, but nothing will alert you.',
    },
    turnOn: 'Turn on alerts',
    notNow: 'Not now',
    openSettings: 'Open phone settings',
  },
  settings: {
    title: 'Notifications',
    hint: 'These apply in all your workspaces. Whatever you turn off still reaches your inbox.',
  },
  categories: {
    blockers: { label: 'Blockers', description: 'A task can’t go on' },
    sla_risk: { label: 'SLA risk', description: 'A deadline is close or has passed' },
    mentions: { label: 'Mentions', description: 'Someone names you in chat' },
    approvals: { label: 'Approvals', description: 'To decide, escalated or decided' },
    assignments: { label: 'Tasks and requests', description: 'Assigned to you, or updated' },
  },
} as const;
