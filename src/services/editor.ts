// SCAFFOLD
import type { EditorService } from '../types/services/editor';

export function createEditor(): EditorService {
  return {};
}
