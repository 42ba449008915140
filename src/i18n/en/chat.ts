// SCAFFOLD
export const chat = {} as const;
