// SCAFFOLD
import type { PrintService } from '../../src/types/services/printing';

export function createPreviewPrinting(): PrintService {
  return {};
}
