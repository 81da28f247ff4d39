import { clamp, lerp, type Sampler } from './math';

/** A two-dimensional array of scalars. Reads outside it return the nearest edge cell. */
export class Field {
  private readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
    initialValue = 0,
  ) {
    this.values = new Float32Array(width * height).fill(initialValue);
  }

  static generate(width: number, height: number, getValue: Sampler): Field {
    const field = new Field(width, height);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) field.set(column, row, getValue(column, row));
    }
    return field;
  }

  /** `column` and `row` must be integers. */
  get(column: number, row: number): number {
    const index = clamp(row, 0, this.height - 1) * this.width + clamp(column, 0, this.width - 1);
    return this.values[index] ?? 0;
  }

  set(column: number, row: number, value: number): void {
    this.values[row * this.width + column] = value;
  }

  /** Sets the cell to the larger of its current value and `value`. */
  setMaximum(column: number, row: number, value: number): void {
    const index = row * this.width + column;
    if (value > (this.values[index] ?? 0)) this.values[index] = value;
  }

  sampleBilinear(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    return lerp(
      lerp(this.get(column, row), this.get(column + 1, row), x - column),
      lerp(this.get(column, row + 1), this.get(column + 1, row + 1), x - column),
      y - row,
    );
  }

  /** Returns a box-blurred copy. */
  blur(radius: number): Field {
    return this.blurRowsAndTranspose(radius).blurRowsAndTranspose(radius);
  }

  private blurRowsAndTranspose(radius: number): Field {
    const target = new Field(this.height, this.width);
    for (let row = 0; row < this.height; row++) {
      let sum = 0;
      for (let column = -radius; column <= radius; column++) sum += this.get(column, row);
      for (let column = 0; column < this.width; column++) {
        target.set(row, column, sum / (2 * radius + 1));
        sum += this.get(column + radius + 1, row) - this.get(column - radius, row);
      }
    }
    return target;
  }
}
