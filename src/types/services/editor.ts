// SCAFFOLD
export type EditorService = object;
