// SCAFFOLD
export const absence = {} as const;
