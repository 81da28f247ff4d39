import type { WidgetService } from '../types/services/widgets';

/** Registers the platform's layout with its widget library. Each platform links only its own. */
export function registerWidgets(): Pick<WidgetService, 'publishTimeline'>;
