export const search = {
  title: 'Search',
  placeholder: 'Search the workspace',
  groups: {
    tasks: 'Tasks',
    approvals: 'Approvals',
    requests: 'Requests',
    messages: 'Messages',
    documents: 'Documents',
    users: 'People',
    projects: 'Projects',
  },
  quoted: '“{{query}}”',
  seeAll: 'See all',
  seeAllIn: 'See all in {{group}}',
  recent: 'Recent searches',
  clearRecent: 'Clear',
  startTitle: 'Find anything.',
  startHint:
    'Search tasks, approvals, requests, messages, documents and people, or type a number such as APR-218.',
  emptyTitle: 'Nothing matches that.',
  emptyHint: 'Check the spelling, or try fewer words. You only see what your role can read.',
  offlineHint: 'Search needs a connection. Your lists are still in their tabs.',
} as const;
