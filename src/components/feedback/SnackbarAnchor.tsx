import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../../theme';
import { SetSnackbarOffsetContext } from './Snackbar';

/** A view at the bottom edge of a screen. While that screen has focus, snackbars appear above it. */
export function SnackbarAnchor(props: Pick<ViewProps, 'children' | 'style'>) {
  const { sizes } = useTheme();
  const setOffset = useContext(SetSnackbarOffsetContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [height, setHeight] = useState(0);
  const offset = height + (hasTabBar ? sizes.tabBar : 0);

  useFocusEffect(
    useCallback(() => {
      setOffset?.(offset);
      // The next screen can set its offset before this one loses focus.
      return () => setOffset?.(current => (current === offset ? null : current));
    }, [offset, setOffset])
  );

  return <View {...props} onLayout={event => setHeight(event.nativeEvent.layout.height)} />;
}
