import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getStepIndex } from '../../domain/course';
import {
  getTileIndex,
  isTileMounted,
  PAINTING_HEIGHT,
  TILE_HEIGHT,
  TRAIL_MARKERS,
} from '../../domain/trail';
import { useStepStatusLookup } from '../../hooks/useStepStatusLookup';

import { Marker } from './Marker';
import { TILE_IMAGES } from './trailImages';

/** Hides the hairline that rounding to whole pixels can leave between tiles. */
const TILE_OVERLAP = 0.5;

interface TrailCanvasProps {
  /** Points per pixel of the painting. */
  scale: number;
  /** The painting is cut off above this row. */
  topY: number;
  centerTileIndex: number;
}

/** The whole height of the painting, with only the tiles and markers near the viewport mounted. */
export function TrailCanvas({ scale, topY, centerTileIndex }: TrailCanvasProps): ReactNode {
  const { colors } = useTheme();
  const lookUpStatus = useStepStatusLookup();
  const isMounted = (tileIndex: number): boolean => isTileMounted(tileIndex, centerTileIndex, topY);

  return (
    <View
      style={[
        styles.canvas,
        // A right-to-left layout can swap `left` and `right`, which would move the markers.
        { direction: 'ltr' },
        { height: (PAINTING_HEIGHT - topY) * scale, backgroundColor: colors.accent },
      ]}
    >
      {TILE_IMAGES.map(
        (source, index) =>
          isMounted(index) && (
            <Image
              key={index}
              testID="trail-tile"
              accessibilityLabel=""
              source={source}
              contentFit="fill"
              style={[
                styles.tile,
                {
                  top: (index * TILE_HEIGHT - topY) * scale,
                  height: TILE_HEIGHT * scale + TILE_OVERLAP,
                },
              ]}
            />
          ),
      )}
      {TRAIL_MARKERS.filter(({ y }) => isMounted(getTileIndex(y))).map((marker) => (
        <Marker
          key={getStepIndex(marker)}
          step={marker}
          status={lookUpStatus(marker)}
          centerX={marker.x * scale}
          centerY={(marker.y - topY) * scale}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  tile: { position: 'absolute', width: '100%' },
});
