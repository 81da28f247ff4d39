import { useState, type ReactNode } from 'react';

import { SkyHeightContext } from '../../contexts/SkyHeightContext';

import { Painting } from './Painting';
import { Screen } from './Screen';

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
