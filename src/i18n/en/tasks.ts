// SCAFFOLD
export const tasks = {} as const;
