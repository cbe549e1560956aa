import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';
import { SnackbarAnchor } from '../feedback/SnackbarAnchor';

const formScrollProps = {
  // Leaves space below the focused input for its error or hint.
  bottomOffset: 64,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const;

/** The root of every screen. It keeps its children inside the safe area. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

/** Scrolls blocks that are 12 apart, inside the screen margin. */
export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.blocks, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** A `ScreenScrollView` that keeps the focused field above the keyboard. */
export function FormScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      {...formScrollProps}
      contentContainerStyle={[styles.content, styles.blocks, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** A virtualised list whose header is a form. It keeps the focused field above the keyboard. */
export function FormFlatList<Item>(listProps: FlatListProps<Item>) {
  const styles = useStyles();
  return (
    <FlatList
      renderScrollComponent={props => <KeyboardAwareScrollView {...props} {...formScrollProps} />}
      // On Android, clipping detaches an input that scrolls out of view, which closes the keyboard.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <SnackbarAnchor style={useStyles().footer}>{children}</SnackbarAnchor>;
}

/** Returns the screen margins as the `contentContainerStyle` of a virtualised list. */
export function useListContentStyle() {
  return useStyles().content;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.space4,
    paddingBottom: spacing.space16,
  },
  blocks: { gap: spacing.space12 },
  footer: {
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.space8,
    gap: spacing.space4,
  },
}));
