import type { PreviewDevice } from '../previewDevice';
import { seedHistory } from './history';

export const PRIVACY_SCENARIOS: Record<string, (device: PreviewDevice) => Promise<void>> = {
  locked: (device) => seedHistory(device, { doneStepCount: 41, lockOn: true }),
};
