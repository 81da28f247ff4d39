// SCAFFOLD
export type PrintService = object;
