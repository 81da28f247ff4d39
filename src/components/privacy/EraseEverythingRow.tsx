// SCAFFOLD
import type { ReactNode } from 'react';

export function EraseEverythingRow(): ReactNode {
  return null;
}
