// SCAFFOLD
export const requests = {} as const;
