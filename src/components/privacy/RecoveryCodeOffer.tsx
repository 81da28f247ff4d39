// SCAFFOLD
import type { ReactNode } from 'react';

export function RecoveryCodeOffer(): ReactNode {
  return null;
}
