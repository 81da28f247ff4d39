// SCAFFOLD
import type { WidgetService } from '../types/services/widgets';

export function createWidgets(): WidgetService {
  return {};
}
