import { sampleRamp, withAlpha } from '../core/color';
import { getDistance, type Point } from '../core/geometry';
import { createRandom, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import { fillPolygon, strokePolyline, type Context } from '../core/raster';
import { getSeed, type Placement } from '../core/sceneObject';

const BRIDGE = {
  postHeight: 112,
  railHeight: 40,
  hangerCount: 26,
  anchorLength: 0.1,
  postCapHeight: 6,
  postWidth: 12,
};
const JETTY = { pileCount: 5, pileHeight: 44, clearance: 24, pileWidth: 8 };
const POST = { leanRange: [-0.04, 0.04], tone: 0.2, litWidthRatio: 0.35, litTone: 0.75 } as const;
const PLANK = {
  width: 11,
  fillRatio: 0.86,
  lengthRange: [0.92, 1.1],
  edgeTone: 0.1,
  toneRange: [0.72, 1],
} as const;
const CABLE = {
  tone: 0.16,
  hangerOpacity: 0.8,
  hangerWidth: 1.5,
  anchorSpread: 1.5,
  width: 4,
  highlightOffset: 1.5,
  highlightWidth: 1.4,
};
const JETTY_REFLECTION = {
  tone: 0.2,
  opacity: 0.35,
  pileWidth: 7,
  start: 0.1,
  end: 0.95,
  depthRatio: 1.4,
};

export interface Deck {
  start: Point;
  end: Point;
  /** Projected vector from the centre line to the near edge. */
  halfSpan: Point;
  sag?: number;
}

/** `t` runs from start to end, and `side` from -1 at the far edge to 1 at the near edge. */
function getDeckPoint(
  { start, end, halfSpan, sag = 0 }: Deck,
  t: number,
  side: number,
  elevation = 0,
): Point {
  const parabolicDrop = sag * 4 * t * (1 - t);
  return {
    x: lerp(start.x, end.x, t) + halfSpan.x * side,
    y: lerp(start.y, end.y, t) + halfSpan.y * side + parabolicDrop - elevation,
  };
}

/** Paints a slightly leaning post with a lit edge. */
export function paintPost(
  context: Context,
  palette: Palette,
  post: Placement & { width: number },
): void {
  const { x, y, height, width } = post;
  const lean = height * createRandom(getSeed(post))(...POST.leanRange);
  const getAxis = (offset: number): Point[] => [
    { x: x + offset, y },
    { x: x + offset + lean, y: y - height },
  ];
  strokePolyline(context, getAxis(0), { color: sampleRamp(palette.wood, POST.tone), width });
  strokePolyline(context, getAxis(palette.light.x * width * POST.litWidthRatio), {
    color: sampleRamp(palette.wood, POST.litTone),
    width: width * POST.litWidthRatio,
  });
}

function paintPlanks(context: Context, palette: Palette, deck: Deck): void {
  const random = createRandom(getSeed(deck.start));
  const plankCount = Math.round(getDistance(deck.start, deck.end) / PLANK.width);
  const planks = Array.from({ length: plankCount }, (_, index) => {
    const [from, to] = [index / plankCount, (index + PLANK.fillRatio) / plankCount];
    const [far, near] = [-random(...PLANK.lengthRange), random(...PLANK.lengthRange)];
    return [
      getDeckPoint(deck, from, far),
      getDeckPoint(deck, to, far),
      getDeckPoint(deck, to, near),
      getDeckPoint(deck, from, near),
    ];
  });
  for (const plank of planks) {
    fillPolygon(
      context,
      plank.map(({ x, y }) => ({ x, y: y + PLANK.width / 2 })),
      sampleRamp(palette.wood, PLANK.edgeTone),
    );
  }
  for (const plank of planks)
    fillPolygon(context, plank, sampleRamp(palette.wood, random(...PLANK.toneRange)));
}

function paintBridgeRail(context: Context, palette: Palette, deck: Deck, side: number): void {
  const { postHeight, railHeight, hangerCount, anchorLength } = BRIDGE;
  const color = sampleRamp(palette.wood, CABLE.tone);
  const cable = Array.from({ length: hangerCount + 1 }, (_, index) => {
    const t = index / hangerCount;
    return getDeckPoint(deck, t, side, lerp(railHeight, postHeight, (2 * t - 1) ** 2));
  });
  cable.forEach((point, index) => {
    strokePolyline(context, [point, getDeckPoint(deck, index / hangerCount, side)], {
      color: withAlpha(color, CABLE.hangerOpacity),
      width: CABLE.hangerWidth,
    });
  });
  const anchored = [
    getDeckPoint(deck, -anchorLength, side * CABLE.anchorSpread),
    ...cable,
    getDeckPoint(deck, 1 + anchorLength, side * CABLE.anchorSpread),
  ];
  strokePolyline(context, anchored, { color, width: CABLE.width });
  strokePolyline(
    context,
    anchored.map(({ x, y }) => ({ x, y: y - CABLE.highlightOffset })),
    { color: sampleRamp(palette.wood, 1), width: CABLE.highlightWidth },
  );
  for (const t of [0, 1])
    paintPost(context, palette, {
      ...getDeckPoint(deck, t, side),
      height: postHeight + BRIDGE.postCapHeight,
      width: BRIDGE.postWidth,
    });
}

export function paintSuspensionBridge(context: Context, palette: Palette, deck: Deck): void {
  paintBridgeRail(context, palette, deck, -1);
  paintPlanks(context, palette, deck);
  paintBridgeRail(context, palette, deck, 1);
}

export function paintJetty(context: Context, palette: Palette, deck: Deck): void {
  const { pileCount, pileHeight, clearance } = JETTY;
  const reflectionColor = withAlpha(
    sampleRamp(palette.tree, JETTY_REFLECTION.tone),
    JETTY_REFLECTION.opacity,
  );
  const paintPiles = (side: number): void => {
    for (let index = 0; index < pileCount; index++) {
      const foot = getDeckPoint(deck, (index + 1) / pileCount, side, -clearance);
      strokePolyline(context, [foot, { x: foot.x, y: foot.y + pileHeight }], {
        color: reflectionColor,
        width: JETTY_REFLECTION.pileWidth,
      });
      paintPost(context, palette, { ...foot, height: pileHeight, width: JETTY.pileWidth });
    }
  };
  strokePolyline(
    context,
    [JETTY_REFLECTION.start, JETTY_REFLECTION.end].map((t) =>
      getDeckPoint(deck, t, 0, -clearance * JETTY_REFLECTION.depthRatio),
    ),
    { color: reflectionColor, width: deck.halfSpan.y * 2 },
  );
  paintPiles(-1);
  paintPlanks(context, palette, deck);
  paintPiles(1);
}
