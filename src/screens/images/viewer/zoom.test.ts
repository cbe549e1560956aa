import { moveZoom, NO_ZOOM, scaleZoom } from './zoom';

const layout = { frame: { width: 400, height: 600 }, aspectRatio: 2 };
const center = { x: 200, y: 300 };

test('scaling keeps the pixel at the focus in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 300 }, layout)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('the scale is at most 5', () => {
  expect(scaleZoom(NO_ZOOM, 9, center, layout).scale).toBe(5);
});

test('scaling below 1 fits and centres the image', () => {
  expect(scaleZoom({ scale: 2, x: 150, y: 0 }, 0.1, center, layout)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

test('moving stops at the edges of the image', () => {
  expect(moveZoom({ scale: 4, x: 0, y: 0 }, { x: 900, y: -900 }, layout)).toEqual({
    scale: 4,
    x: 600,
    y: -100,
  });
});
