import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../../theme';
import { moveZoom, NO_ZOOM, scaleZoom, type ZoomLayout } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
/** A swipe ends at the page that its velocity would reach within this time. */
const FLING_SECONDS = 0.25;

export interface PagerState {
  paths: string[];
  index: number;
  onChangeIndex: (index: number) => void;
}

/** Pinching and a double tap zoom. A drag moves a zoomed image, and otherwise changes the page. */
export function usePagerGestures({ paths, index, onChangeIndex }: PagerState, layout: ZoomLayout) {
  const duration = useTheme().motion.durationMedium;
  const zoom = useSharedValue(NO_ZOOM);
  /** The index at the centre of the frame, which is fractional during a swipe. */
  const position = useSharedValue(index);
  const path = paths[index];
  const minIndex = Math.max(index - 1, 0);
  const maxIndex = Math.min(index + 1, paths.length - 1);
  const pageWidth = layout.frame.width;

  useEffect(() => position.set(withTiming(index, { duration })), [duration, index, position]);
  useEffect(() => zoom.set(NO_ZOOM), [path, zoom]);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (zoom.get().scale > 1) {
        zoom.set(moveZoom(zoom.get(), { x: changeX, y: changeY }, layout));
      } else if (numberOfPointers === 1) {
        position.set(clamp(position.get() - changeX / pageWidth, minIndex, maxIndex));
      }
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (position.get() === index) return;
      const endPosition = position.get() - (velocityX * FLING_SECONDS) / pageWidth;
      const nextIndex = clamp(Math.round(endPosition), minIndex, maxIndex);
      position.set(withTiming(nextIndex, { duration }));
      scheduleOnRN(onChangeIndex, nextIndex);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextZoom =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, layout);
      zoom.set(withTiming(nextZoom, { duration }));
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch, doubleTap), position, zoom };
}
