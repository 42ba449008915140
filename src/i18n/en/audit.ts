// SCAFFOLD
export const audit = {} as const;
