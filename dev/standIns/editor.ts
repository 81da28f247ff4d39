// SCAFFOLD
import type { EditorService } from '../../src/types/services/editor';

export function createPreviewEditor(): EditorService {
  return {};
}
