// SCAFFOLD
export const alerts = {} as const;
