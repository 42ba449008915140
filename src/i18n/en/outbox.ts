// SCAFFOLD
export const outbox = {} as const;
