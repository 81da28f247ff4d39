// SCAFFOLD
import type { ReactNode } from 'react';

export function LockSwitchRow(_props: { title: string; subtitle?: string }): ReactNode {
  return null;
}
