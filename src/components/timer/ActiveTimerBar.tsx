// SCAFFOLD
import type { ReactNode } from 'react';

export function ActiveTimerBar(): ReactNode {
  return null;
}
