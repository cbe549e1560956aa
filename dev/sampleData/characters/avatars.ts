import { createEllipse, createRectangle, drawShapes, mirrorShape, type Shape } from './drawShapes';

const DARK_COLOR = 0x24191c;

function createPerson(skinColor: number, clothesColor: number): Shape[] {
  return [
    createEllipse(clothesColor, [14, 74, 86, 130]),
    createRectangle(skinColor, [43, 58, 57, 81], 6),
    createEllipse(skinColor, [32, 25, 68, 69]),
    mirrorShape(createEllipse(DARK_COLOR, [41, 46, 44.6, 50])),
    createEllipse(0xa8483c, [45, 54, 55, 61]),
    createEllipse(skinColor, [44, 52, 56, 59]),
  ];
}

export function drawMaren(): Uint8Array {
  return drawShapes(0x2f6a80, [
    createRectangle(0x9c3d2b, [26, 24, 74, 80], 18),
    ...createPerson(0xf0c4a0, 0xeab548),
    createRectangle(0x1d3150, [30, 14, 70, 40], 13),
    createRectangle(0x2a4670, [28, 31, 72, 40], 4),
  ]);
}

export function drawAlder(): Uint8Array {
  return drawShapes(0xcb7f5c, [
    createEllipse(0xeeeae4, [28, 19, 72, 56]),
    ...createPerson(0xecc19f, 0x2f4a42),
    createEllipse(0xeeeae4, [35, 55, 65, 76]),
    createRectangle(0xa8483c, [46, 60, 54, 62], 1),
    createRectangle(DARK_COLOR, [47, 46, 53, 47.4], 0),
    mirrorShape(createEllipse(DARK_COLOR, [36, 41, 48.5, 53.5])),
    mirrorShape(createEllipse(0xf6dcc4, [37.3, 42.3, 47.2, 52.2])),
    mirrorShape(createEllipse(DARK_COLOR, [40.6, 45.5, 44, 49.2])),
  ]);
}

export function drawLinYue(): Uint8Array {
  return drawShapes(0x9fc0a6, [
    createRectangle(DARK_COLOR, [26, 18, 74, 70], 21),
    ...createPerson(0xf4d2b2, 0xbf4038),
    mirrorShape(createEllipse(DARK_COLOR, [30, 22, 53, 40])),
  ]);
}

export function drawUnitNine(): Uint8Array {
  return drawShapes(0x3b3f7a, [
    createEllipse(0x8e9cc4, [16, 76, 84, 130]),
    createRectangle(0x8e9cc4, [48.5, 16, 51.5, 30], 0),
    createEllipse(0xf2a05a, [45.5, 10, 54.5, 19]),
    createRectangle(0x6d7aa6, [43, 64, 57, 79], 2),
    createRectangle(0x8e9cc4, [21, 41, 79, 56], 4),
    createRectangle(0xdbe4f3, [26, 27, 74, 69], 12),
    createRectangle(0x1b2145, [32, 38, 68, 55], 8),
    mirrorShape(createEllipse(0x7dd3fc, [38, 43, 45, 50])),
    createRectangle(0x8e9cc4, [43, 60, 57, 62.5], 1),
  ]);
}

export function drawOdile(): Uint8Array {
  return drawShapes(0xe8b95e, [
    createEllipse(DARK_COLOR, [39, 7, 61, 27]),
    createEllipse(DARK_COLOR, [28, 18, 72, 58]),
    createEllipse(0xd2493c, [31, 21, 69, 52]),
    ...createPerson(0xa9703f, 0xf6f1e7),
    mirrorShape(createEllipse(0xf6f1e7, [29.5, 53, 34, 57.5])),
  ]);
}

export function drawVance(): Uint8Array {
  return drawShapes(0x7f68a0, [
    ...createPerson(0xdcaa84, 0x35313f),
    mirrorShape(createEllipse(0x4a3028, [42, 54, 51, 58])),
    createRectangle(0x352b3b, [32, 15, 68, 38], 6),
    createRectangle(0xa8483c, [32, 29, 68, 34], 0),
    createEllipse(0x2a2230, [20, 32, 80, 41]),
  ]);
}
