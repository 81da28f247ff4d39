import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { ALPHA_CHANNEL, toCss, type Color } from './color';
import type { Ellipse, Point, RowRange } from './geometry';
import { clamp, FULL_TURN, lerp, type Sampler } from './math';

const MAX_CHANNEL_VALUE = 255;

export type Context = SKRSContext2D;
type CanvasImage = ReturnType<Context['getImageData']>;

/** Returns the colour of a pixel, or null to leave the pixel unchanged. */
type Shader = (x: number, y: number) => Color | null;

export const CHANNEL_COUNT = 4;

/** Creates a transparent canvas whose first row has the y coordinate `top`. */
export function createContext(width: number, { top, bottom }: RowRange): Context {
  const context = createCanvas(width, Math.ceil(bottom) - Math.floor(top)).getContext('2d');
  context.translate(0, -Math.floor(top));
  return context;
}

function getCanvasRows(context: Context): RowRange {
  const top = -context.getTransform().f;
  return { top, bottom: top + context.canvas.height };
}

/** Omitted edges default to those of the canvas. */
export interface Region extends Partial<RowRange> {
  left?: number;
  right?: number;
}

export function getEllipseRegion({ x, y, radiusX, radiusY }: Ellipse, scale = 1): Required<Region> {
  return {
    left: x - radiusX * scale,
    right: x + radiusX * scale,
    top: y - radiusY * scale,
    bottom: y + radiusY * scale,
  };
}

/** A copy of the pixels in a region of a canvas, addressed in painting coordinates. */
export class PixelBuffer {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
  private readonly image: CanvasImage;
  private readonly data: CanvasImage['data'];

  /** `region` is clipped to the canvas, and keeps at least one pixel. */
  constructor(
    private readonly context: Context,
    region: Region = {},
  ) {
    const rows = getCanvasRows(context);
    const { width } = context.canvas;
    this.left = clamp(Math.floor(region.left ?? 0), 0, width - 1);
    this.right = clamp(Math.ceil(region.right ?? width), this.left + 1, width);
    this.top = clamp(Math.floor(region.top ?? rows.top), rows.top, rows.bottom - 1);
    this.bottom = clamp(Math.ceil(region.bottom ?? rows.bottom), this.top + 1, rows.bottom);
    this.image = context.getImageData(
      this.left,
      this.top - rows.top,
      this.right - this.left,
      this.bottom - this.top,
    );
    this.data = this.image.data;
  }

  /** Returns the pixel nearest to (x, y). */
  getColor(x: number, y: number): Color {
    const column = clamp(Math.round(x), this.left, this.right - 1);
    const offset = this.getOffset(column, clamp(Math.round(y), this.top, this.bottom - 1));
    const { data } = this;
    return [
      data[offset] ?? 0,
      data[offset + 1] ?? 0,
      data[offset + 2] ?? 0,
      (data[offset + ALPHA_CHANNEL] ?? 0) / MAX_CHANNEL_VALUE,
    ];
  }

  /** Composites `color` over the pixel (Porter-Duff source-over). */
  blendOver(x: number, y: number, color: Color): void {
    const alpha = clamp(color[ALPHA_CHANNEL] ?? 1);
    if (alpha === 0) return;
    const alphaOffset = this.getOffset(x, y) + ALPHA_CHANNEL;
    const resultAlpha = lerp((this.data[alphaOffset] ?? 0) / MAX_CHANNEL_VALUE, 1, alpha);
    this.tintPixel(x, y, color, alpha / resultAlpha);
    this.data[alphaOffset] = resultAlpha * MAX_CHANNEL_VALUE;
  }

  /** Moves the pixel toward `color` by `amount` and keeps its alpha. */
  tintPixel(x: number, y: number, color: Color, amount: number): void {
    const offset = this.getOffset(x, y);
    const { data } = this;
    data[offset] = lerp(data[offset] ?? 0, color[0], amount);
    data[offset + 1] = lerp(data[offset + 1] ?? 0, color[1], amount);
    data[offset + 2] = lerp(data[offset + 2] ?? 0, color[2], amount);
  }

  writeToCanvas(): void {
    this.context.putImageData(this.image, this.left, this.top - getCanvasRows(this.context).top);
  }

  private getOffset(x: number, y: number): number {
    return ((y - this.top) * (this.right - this.left) + x - this.left) * CHANNEL_COUNT;
  }
}

/** Composites `shader` over every pixel of `region`. */
export function shadeRegion(context: Context, region: Region, shader: Shader): void {
  const pixels = new PixelBuffer(context, region);
  for (let y = pixels.top; y < pixels.bottom; y++) {
    for (let x = pixels.left; x < pixels.right; x++) {
      const color = shader(x, y);
      if (color) pixels.blendOver(x, y, color);
    }
  }
  pixels.writeToCanvas();
}

/** Rasterises `draw` and returns its coverage, which is 0 outside `rows`. */
export function createMask(
  width: number,
  rows: RowRange,
  draw: (context: Context) => void,
): Sampler {
  const context = createContext(width, rows);
  draw(context);
  const { height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const top = Math.floor(rows.top);
  return (x, y) => {
    const row = Math.round(y) - top;
    if (row < 0 || row >= height) return 0;
    const index = row * width + clamp(Math.round(x), 0, width - 1);
    return (data[index * CHANNEL_COUNT + ALPHA_CHANNEL] ?? 0) / MAX_CHANNEL_VALUE;
  };
}

function tracePolyline(context: Context, points: readonly Point[]): void {
  context.beginPath();
  points.forEach(({ x, y }, index) => (index ? context.lineTo(x, y) : context.moveTo(x, y)));
}

export function fillPolygon(context: Context, points: readonly Point[], color: Color): void {
  tracePolyline(context, points);
  context.fillStyle = toCss(color);
  context.fill();
}

export function strokePolyline(
  context: Context,
  points: readonly Point[],
  { color, width }: { color: Color; width: number },
): void {
  tracePolyline(context, points);
  context.strokeStyle = toCss(color);
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke();
}

export function fillEllipse(
  context: Context,
  { x, y, radiusX, radiusY, rotation = 0 }: Ellipse & { rotation?: number },
  color: Color,
): void {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, FULL_TURN);
  context.fillStyle = toCss(color);
  context.fill();
}
