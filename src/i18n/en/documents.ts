// SCAFFOLD
export const documents = {} as const;
