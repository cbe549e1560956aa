export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

/** At scale 1, an image with `aspectRatio` is fitted inside `frame`. */
export interface ZoomLayout {
  frame: Size;
  aspectRatio: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = (imageLength - frameLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Moves the image by `distance`, but no edge further in than the frame's edge. */
export function moveZoom(
  { scale, x, y }: Zoom,
  distance: Point,
  { frame, aspectRatio }: ZoomLayout
): Zoom {
  'worklet';
  const imageWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x + distance.x, imageWidth, frame.width),
    y: clampOffset(y + distance.y, imageWidth / aspectRatio, frame.height),
  };
}

/** Multiplies the scale by `factor`. The pixel at `focus`, in frame coordinates, stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (layout.frame.width / 2 + zoom.x - focus.x) * growth,
    y: (layout.frame.height / 2 + zoom.y - focus.y) * growth,
  };
  return moveZoom({ ...zoom, scale }, distance, layout);
}
