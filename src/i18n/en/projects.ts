// SCAFFOLD
export const projects = {} as const;
