// SCAFFOLD
export type WidgetService = object;
