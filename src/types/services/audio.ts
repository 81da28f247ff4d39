// SCAFFOLD
export type AudioService = object;
