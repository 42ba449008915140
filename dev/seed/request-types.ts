// SCAFFOLD
export const sampleRequestSettings = {};
