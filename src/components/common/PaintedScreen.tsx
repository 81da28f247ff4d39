import { useState, type ReactNode } from 'react';

import { Painting } from './Painting';
import { Screen } from './Screen';
import { SkyHeightContext } from '../../contexts/SkyHeightContext';

interface PaintedScreenProps {
  paintingOffsetY?: number;
  children: ReactNode;
}

/** A screen over the painting, which slides down to keep a tall heading in the open sky. */
export function PaintedScreen({ paintingOffsetY, children }: PaintedScreenProps): ReactNode {
  const [skyHeight, setSkyHeight] = useState(0);

  return (
    <Screen painting={<Painting minOffsetY={paintingOffsetY} minSkyHeight={skyHeight} />}>
      <SkyHeightContext value={setSkyHeight}>{children}</SkyHeightContext>
    </Screen>
  );
}
