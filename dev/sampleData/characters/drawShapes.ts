import { encodePng } from '../../../src/imageFiles';

const IMAGE_SIZE = 288;
const CANVAS_SIZE = 100;

/** Coordinates are on a square canvas of `CANVAS_SIZE`. */
export interface Shape {
  /** 0xRRGGBB */
  color: number;
  containsPoint: (x: number, y: number) => boolean;
}

type Bounds = [left: number, top: number, right: number, bottom: number];

export function createEllipse(color: number, [left, top, right, bottom]: Bounds): Shape {
  return {
    color,
    containsPoint: (x, y) =>
      ((2 * x - left - right) / (right - left)) ** 2 +
        ((2 * y - top - bottom) / (bottom - top)) ** 2 <=
      1,
  };
}

export function createRectangle(
  color: number,
  [left, top, right, bottom]: Bounds,
  cornerRadius: number
): Shape {
  return {
    color,
    containsPoint(x, y) {
      const distanceX = Math.max(left + cornerRadius - x, 0, x - right + cornerRadius);
      const distanceY = Math.max(top + cornerRadius - y, 0, y - bottom + cornerRadius);
      return distanceX ** 2 + distanceY ** 2 <= cornerRadius ** 2;
    },
  };
}

/** Adds the reflection of `shape` across the vertical centre line. */
export function mirrorShape({ color, containsPoint }: Shape): Shape {
  return {
    color,
    containsPoint: (x, y) => containsPoint(x, y) || containsPoint(CANVAS_SIZE - x, y),
  };
}

/** Returns a PNG in which later `shapes` cover earlier ones. */
export function drawShapes(backgroundColor: number, shapes: Shape[]): Uint8Array {
  const data = Buffer.alloc(IMAGE_SIZE * IMAGE_SIZE * 4);
  const scale = CANVAS_SIZE / IMAGE_SIZE;
  for (let index = 0; index < IMAGE_SIZE * IMAGE_SIZE; index++) {
    const x = ((index % IMAGE_SIZE) + 0.5) * scale;
    const y = (Math.floor(index / IMAGE_SIZE) + 0.5) * scale;
    const color = shapes.findLast(shape => shape.containsPoint(x, y))?.color ?? backgroundColor;
    data.writeUInt32BE(color * 0x100 + 0xff, index * 4);
  }
  return encodePng({ width: IMAGE_SIZE, height: IMAGE_SIZE, data });
}
