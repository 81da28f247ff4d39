// SCAFFOLD
import type { PreviewSystem } from './system';
import type { WidgetService } from '../../src/types/services/widgets';

export function createPreviewWidgets(_system: PreviewSystem): WidgetService {
  return {};
}
