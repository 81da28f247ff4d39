import { sampleRamp, withAlpha } from '../core/color';
import { getDistance, type Point } from '../core/geometry';
import { createRandom, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import { fillPolygon, strokePolyline, type Context } from '../core/raster';
import { getSeed, type Placement } from '../core/scene-object';

const PLANK_WIDTH = 11;
const BRIDGE = { postHeight: 112, railHeight: 40, hangerCount: 26, anchorLength: 0.1 };
const JETTY = { pileCount: 5, pileHeight: 44, clearance: 24 };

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
  return {
    x: lerp(start.x, end.x, t) + halfSpan.x * side,
    y: lerp(start.y, end.y, t) + halfSpan.y * side + sag * 4 * t * (1 - t) - elevation,
  };
}

/** Paints a slightly leaning post with a lit edge. */
export function paintPost(
  context: Context,
  palette: Palette,
  post: Placement & { width: number },
): void {
  const { x, y, height, width } = post;
  const lean = height * createRandom(getSeed(post))(-0.04, 0.04);
  const getAxis = (offset: number): Point[] => [
    { x: x + offset, y },
    { x: x + offset + lean, y: y - height },
  ];
  strokePolyline(context, getAxis(0), { color: sampleRamp(palette.wood, 0.2), width });
  strokePolyline(context, getAxis(palette.light.x * width * 0.35), {
    color: sampleRamp(palette.wood, 0.75),
    width: width * 0.35,
  });
}

function paintPlanks(context: Context, palette: Palette, deck: Deck): void {
  const random = createRandom(getSeed(deck.start));
  const plankCount = Math.round(getDistance(deck.start, deck.end) / PLANK_WIDTH);
  const planks = Array.from({ length: plankCount }, (_, index) => {
    const [from, to] = [index / plankCount, (index + 0.86) / plankCount];
    const [far, near] = [-random(0.92, 1.1), random(0.92, 1.1)];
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
      plank.map(({ x, y }) => ({ x, y: y + PLANK_WIDTH / 2 })),
      sampleRamp(palette.wood, 0.1),
    );
  }
  for (const plank of planks)
    fillPolygon(context, plank, sampleRamp(palette.wood, random(0.72, 1)));
}

function paintBridgeRail(context: Context, palette: Palette, deck: Deck, side: number): void {
  const { postHeight, railHeight, hangerCount, anchorLength } = BRIDGE;
  const color = sampleRamp(palette.wood, 0.16);
  const cable = Array.from({ length: hangerCount + 1 }, (_, index) => {
    const t = index / hangerCount;
    return getDeckPoint(deck, t, side, lerp(railHeight, postHeight, (2 * t - 1) ** 2));
  });
  cable.forEach((point, index) => {
    strokePolyline(context, [point, getDeckPoint(deck, index / hangerCount, side)], {
      color: withAlpha(color, 0.8),
      width: 1.5,
    });
  });
  const anchored = [
    getDeckPoint(deck, -anchorLength, side * 1.5),
    ...cable,
    getDeckPoint(deck, 1 + anchorLength, side * 1.5),
  ];
  strokePolyline(context, anchored, { color, width: 4 });
  strokePolyline(
    context,
    anchored.map(({ x, y }) => ({ x, y: y - 1.5 })),
    { color: sampleRamp(palette.wood, 1), width: 1.4 },
  );
  for (const t of [0, 1])
    paintPost(context, palette, {
      ...getDeckPoint(deck, t, side),
      height: postHeight + 6,
      width: 12,
    });
}

export function paintSuspensionBridge(context: Context, palette: Palette, deck: Deck): void {
  paintBridgeRail(context, palette, deck, -1);
  paintPlanks(context, palette, deck);
  paintBridgeRail(context, palette, deck, 1);
}

export function paintJetty(context: Context, palette: Palette, deck: Deck): void {
  const { pileCount, pileHeight, clearance } = JETTY;
  const reflectionColor = withAlpha(sampleRamp(palette.tree, 0.2), 0.35);
  const paintPiles = (side: number): void => {
    for (let index = 0; index < pileCount; index++) {
      const foot = getDeckPoint(deck, (index + 1) / pileCount, side, -clearance);
      strokePolyline(context, [foot, { x: foot.x, y: foot.y + pileHeight }], {
        color: reflectionColor,
        width: 7,
      });
      paintPost(context, palette, { ...foot, height: pileHeight, width: 8 });
    }
  };
  strokePolyline(
    context,
    [0.1, 0.95].map((t) => getDeckPoint(deck, t, 0, -clearance * 1.4)),
    { color: reflectionColor, width: deck.halfSpan.y * 2 },
  );
  paintPiles(-1);
  paintPlanks(context, palette, deck);
  paintPiles(1);
}
