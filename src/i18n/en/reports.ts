// SCAFFOLD
export const reports = {} as const;
