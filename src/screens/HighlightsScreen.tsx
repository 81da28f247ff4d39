// SCAFFOLD
import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function HighlightsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
