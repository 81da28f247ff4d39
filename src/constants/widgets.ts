/** The link that a tap on a widget opens. */
export const WIDGET_URL = 'daycairn://today';
