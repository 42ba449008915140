export const more = {
  work: 'Work',
  myApprovalRequests: 'My approval requests',
} as const;
