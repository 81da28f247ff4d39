// SCAFFOLD
import type { ReactNode } from 'react';

import type { PreviewDevice } from '../previewDevice';

export function NotificationControls(_props: { device: PreviewDevice }): ReactNode {
  return null;
}
