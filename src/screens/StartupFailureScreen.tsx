// SCAFFOLD
import type { ReactNode } from 'react';

import type { ErrorDetails } from '../types/errors';

export function StartupFailureScreen(_props: { error: ErrorDetails }): ReactNode {
  return null;
}
