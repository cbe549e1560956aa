import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '../../../state/hooks';
import { usePagerGestures, type PagerState } from './usePagerGestures';
import { NO_ZOOM, type Size, type Zoom } from './zoom';

const PAGE_GAP = 16;

/** Mounts only the image at `index` and its two neighbours. `label` names the current image. */
export function ImagePager({ label, ...pagerState }: PagerState & { label: string }) {
  const { paths, index } = pagerState;
  const [frame, setFrame] = useState<Size>(useSafeAreaFrame());
  const aspectRatio = useAspectRatio(paths[index]);
  const { gesture, position, zoom } = usePagerGestures(pagerState, { frame, aspectRatio });

  function renderPage(pageIndex: number) {
    const path = paths[pageIndex];
    if (!path) return null;
    return (
      <Page
        key={path}
        path={path}
        label={label}
        index={pageIndex}
        isCurrent={pageIndex === index}
        width={frame.width}
        position={position}
        zoom={zoom}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        {[index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  path: string;
  label: string;
  index: number;
  isCurrent: boolean;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

function Page({ path, label, index, isCurrent, width, position, zoom }: PageProps) {
  const { fileSystem } = useServices();
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset = (index - position.get()) * (width + PAGE_GAP);
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, transformStyle]}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: fileSystem.getFileUri(path) }}
        resizeMode="contain"
        style={styles.image}
      />
    </Animated.View>
  );
}

/** Reads the file's aspect ratio, because an attached photo has no row with its dimensions. */
function useAspectRatio(path: string | undefined): number {
  const { fileSystem } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    if (!path) return;
    Image.getSize(
      fileSystem.getFileUri(path),
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(1)
    );
  }, [fileSystem, path]);
  return aspectRatio;
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Both platforms decode a file at its view's size. A view of twice the size keeps detail for zoom.
  image: {
    position: 'absolute',
    width: '200%',
    height: '200%',
    left: '-50%',
    top: '-50%',
    transform: [{ scale: 0.5 }],
  },
});
