import { encodePng } from '../../src/imageFiles';

/** Colours are 0xRRGGBB, from the top of the picture down. */
const PALETTES = [
  {
    sky: [0x4a3f78, 0x8a5a92, 0xd97c8a, 0xf6a878],
    sun: 0xffe3a8,
    hills: [0x7b5c94, 0x504a86, 0x34366a, 0x20244a],
  },
  {
    sky: [0x0e1f3d, 0x142c52, 0x1d3f69, 0x2b5882],
    sun: 0xf6eed6,
    hills: [0x3f7f9c, 0x2a6484, 0x194763, 0x0c2a3f],
  },
  {
    sky: [0xe9805e, 0xf19a68, 0xf7b77c, 0xfbd29a],
    sun: 0xfff3d1,
    hills: [0x6fb0a0, 0x3f8f8b, 0x276d74, 0x184c58],
  },
  {
    sky: [0x8cc7e0, 0xa9d6e6, 0xc8e5e8, 0xe8f1e2],
    sun: 0xfffbea,
    hills: [0x9cc3a8, 0x6fa784, 0x478467, 0x2a5c4c],
  },
] as const;

interface Canvas {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Draws paper-cut hills under a sun as a PNG. Each `seed` gives another picture. */
export function drawLandscape(width: number, height: number, seed: number): Uint8Array {
  const canvas: Canvas = { width, height, data: new Uint8Array(width * height * 4).fill(255) };
  const { sky, sun, hills } = PALETTES[seed % PALETTES.length] ?? PALETTES[0];

  sky.forEach((color, index) => {
    fillBelowCurve(canvas, createCurve(canvas, index * 0.17 - 0.04, 0.015, seed + index), color);
  });
  const sunX = width * (0.5 + 0.24 * Math.sin(seed * 2.4));
  const sunRadius = Math.min(width, height) * 0.11;
  fillCircle(canvas, sunX, height * 0.38, sunRadius * 1.9, sun, 0.12);
  fillCircle(canvas, sunX, height * 0.38, sunRadius * 1.4, sun, 0.2);
  fillCircle(canvas, sunX, height * 0.38, sunRadius, sun, 1);

  hills.forEach((color, index) => {
    const getY = createCurve(
      canvas,
      0.56 + index * 0.11,
      0.05 - index * 0.007,
      seed * 7 + index * 2
    );
    fillBelowCurve(canvas, getY, color);
    for (let treeIndex = 0; treeIndex < index * 2; treeIndex++) {
      const x = width * ((seed * 0.37 + index * 0.41 + treeIndex * 0.052) % 1);
      const treeHeight = sunRadius * index * (0.42 + 0.12 * Math.sin(treeIndex * 2.1));
      drawTree(canvas, x, getY(x), treeHeight, color);
    }
  });
  return encodePng(canvas);
}

/** `level` and `amplitude` are fractions of the canvas height. */
function createCurve({ height }: Canvas, level: number, amplitude: number, phase: number) {
  return (x: number) => {
    const angle = (x / height) * 5;
    const offset = Math.sin(angle + phase) + 0.45 * Math.sin(angle * 2.3 + phase * 1.7);
    return height * (level + amplitude * offset);
  };
}

function fillBelowCurve(canvas: Canvas, getY: (x: number) => number, color: number): void {
  for (let x = 0; x < canvas.width; x++) fillColumn(canvas, x, getY(x), canvas.height, color, 1);
}

function fillCircle(
  canvas: Canvas,
  centerX: number,
  centerY: number,
  radius: number,
  color: number,
  opacity: number
): void {
  for (let x = Math.ceil(centerX - radius); x < centerX + radius; x++) {
    const halfHeight = Math.sqrt(radius ** 2 - (x - centerX) ** 2);
    fillColumn(canvas, x, centerY - halfHeight, centerY + halfHeight, color, opacity);
  }
}

/** A conifer of three stacked triangles. */
function drawTree(
  canvas: Canvas,
  centerX: number,
  groundY: number,
  height: number,
  color: number
): void {
  for (let tier = 0; tier < 3; tier++) {
    const halfWidth = height * (0.3 - tier * 0.065);
    const bottom = groundY + height * (0.12 - tier * 0.28);
    for (let x = Math.ceil(centerX - halfWidth); x < centerX + halfWidth; x++) {
      const top = bottom - height * (0.62 - tier * 0.08) * (1 - Math.abs(x - centerX) / halfWidth);
      fillColumn(canvas, x, top, canvas.height, color, 1);
    }
  }
}

/** Blends `color` into one pixel column. A fractional `top` is antialiased. */
function fillColumn(
  { width, height, data }: Canvas,
  x: number,
  top: number,
  bottom: number,
  color: number,
  opacity: number
): void {
  if (x < 0 || x >= width) return;
  const endY = Math.min(bottom, height);
  for (let y = Math.max(Math.floor(top), 0); y < endY; y++) {
    const alpha = y < top ? opacity * (y + 1 - top) : opacity;
    for (let channel = 0; channel < 3; channel++) {
      const index = (y * width + x) * 4 + channel;
      const value = (color >> (16 - channel * 8)) & 0xff;
      data[index] = (data[index] ?? 0) * (1 - alpha) + value * alpha;
    }
  }
}
