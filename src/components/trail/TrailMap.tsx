import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getMarkerY,
  getStageCount,
  getStageTopY,
  getTileIndex,
  getTileStageNumber,
  PAINTING_WIDTH,
  TILE_HEIGHT,
} from '../../domain/trail';
import type { StepRef } from '../../types/course';

import { StageChip } from './StageChip';
import { TrailCanvas } from './TrailCanvas';

export interface TrailMapHandle {
  scrollToPosition: () => void;
  scrollToStage: (stageNumber: number) => void;
}

interface TrailMapProps {
  /** The step on which the map opens, and to which it returns when that step changes. */
  positionStep: StepRef;
  isContinuationUnlocked: boolean;
  ref: Ref<TrailMapHandle>;
}

export function TrailMap({ positionStep, isContinuationUnlocked, ref }: TrailMapProps): ReactNode {
  const scale = useWindowDimensions().width / PAINTING_WIDTH;
  const topY = getStageTopY(getStageCount(isContinuationUnlocked));
  const positionY = getMarkerY(positionStep);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [centerTileIndex, setCenterTileIndex] = useState(getTileIndex(positionY));

  // Never animated: a long scroll would decode every tile on its way.
  function centerOn(y: number): void {
    const offsetY = Math.min(
      (y - topY) * scale - viewportHeight / 2,
      contentHeight - viewportHeight,
    );
    scrollRef.current?.scrollTo({ y: Math.max(offsetY, 0), animated: false });
  }

  const centerOnPosition = useEffectEvent(() => centerOn(positionY));
  useEffect(() => centerOnPosition(), [positionY, contentHeight, viewportHeight]);
  useImperativeHandle(ref, () => ({
    scrollToPosition: () => centerOn(positionY),
    scrollToStage: (stageNumber) => centerOn(getStageTopY(stageNumber) + TILE_HEIGHT),
  }));

  return (
    <View style={styles.map}>
      <StageChip stageNumber={getTileStageNumber(centerTileIndex)} />
      <ScrollView
        ref={scrollRef}
        testID="trail-map"
        bounces={false}
        overScrollMode="never"
        scrollsToTop={false}
        scrollEventThrottle={50}
        // A covered screen can measure 0, which must not move the map.
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height || viewportHeight)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height || contentHeight)}
        onScroll={({ nativeEvent }) =>
          setCenterTileIndex(
            getTileIndex(topY + (nativeEvent.contentOffset.y + viewportHeight / 2) / scale),
          )
        }
      >
        <TrailCanvas scale={scale} topY={topY} centerTileIndex={centerTileIndex} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
