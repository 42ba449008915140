// SCAFFOLD
export const routines = {} as const;
