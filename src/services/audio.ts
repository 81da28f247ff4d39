// SCAFFOLD
import type { AudioService } from '../types/services/audio';

export function createAudio(): AudioService {
  return {};
}
