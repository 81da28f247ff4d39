// SCAFFOLD
import type { PrintService } from '../types/services/printing';

export function createPrinting(): PrintService {
  return {};
}
