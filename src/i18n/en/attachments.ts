// SCAFFOLD
export const attachments = {} as const;
