// SCAFFOLD
import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
