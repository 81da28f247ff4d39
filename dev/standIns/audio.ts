// SCAFFOLD
import type { AudioService } from '../../src/types/services/audio';

export function createPreviewAudio(): AudioService {
  return {};
}
