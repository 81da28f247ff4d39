// SCAFFOLD
import type { ReactNode } from 'react';

import type { PreviewDevice } from '../previewDevice';

export function AudioControls(_props: { device: PreviewDevice }): ReactNode {
  return null;
}
