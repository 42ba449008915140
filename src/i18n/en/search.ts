// SCAFFOLD
export const search = {} as const;
