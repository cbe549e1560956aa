import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../primitives/Text';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

interface BottomSheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  /** A tile or an avatar before the title. */
  leading?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  fullHeight?: boolean;
  /** Pass false when the content scrolls itself, as a `SheetFlatList` does. It then has no padding. */
  scrollable?: boolean;
  /** Pass false when a vertical drag on the content must not close the sheet. */
  swipeable?: boolean;
  children: ReactNode;
}

/** Its children are mounted only while it is open. Close it before navigating to another screen. */
export function BottomSheet(props: BottomSheetProps) {
  // The sheet keeps its last content while it slides out, even if the caller has cleared its data.
  const [openProps, setOpenProps] = useState<BottomSheetProps | null>(null);
  if (props.visible && props !== openProps) setOpenProps(props);
  const unmountSheet = useCallback(() => setOpenProps(null), []);
  if (!openProps) return null;

  return (
    <Overlay visible={props.visible} onClose={props.onClose}>
      <AnimatedSheet {...openProps} visible={props.visible} onHidden={unmountSheet} />
    </Overlay>
  );
}

/** Drives the library's imperative `show` and `hide` from `visible`. */
function AnimatedSheet(props: BottomSheetProps & { onHidden: () => void }) {
  const { visible, onClose, onHidden, fullHeight, swipeable = true } = props;
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  // The library positions the sheet when its size changes, from the last measured window height.
  // A size that follows the same measurement keeps the position correct after a rotation.
  const [frame, setFrame] = useState(useSafeAreaFrame());
  const maxHeight = frame.height - useSafeAreaInsets().top - spacing.space8;
  const size = { width: frame.width, height: fullHeight ? maxHeight : undefined };
  const sheetRef = useRef<ActionSheetRef>(null);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (visible && !isShown) sheetRef.current?.show();
    if (!visible && isShown) sheetRef.current?.hide();
    if (!visible && !isShown) onHidden();
  }, [visible, isShown, onHidden]);

  // The library's swipe gesture keeps the callbacks of its first render.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  function reportSwipe() {
    if (latestProps.current.visible) latestProps.current.onClose();
  }

  return (
    <View onLayout={event => setFrame(event.nativeEvent.layout)} style={styles.body}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled={swipeable}
        headerAlwaysVisible
        disableElevation
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={() => onClose()}
        onBeforeShow={() => setIsShown(true)}
        onBeforeClose={reportSwipe}
        onClose={() => setIsShown(false)}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={1}
        backdropProps={{ accessible: false, tabIndex: -1 }}
        indicatorStyle={styles.handle}
        containerStyle={{ ...styles.sheet, ...size }}
      >
        <SheetContent {...props} />
      </ActionSheet>
    </View>
  );
}

function SheetContent({
  title,
  subtitle,
  leading,
  footer,
  scrollable = true,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="dialog" aria-label={title} style={styles.body}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant={leading ? 'headline' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="footnote" color="textTertiary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={X} label={t('close')} size={20} onPress={onClose} />
      </View>
      {scrollable ? (
        <SheetScrollView style={[styles.blocks, !!footer && styles.blocksAboveFooter]}>
          {children}
        </SheetScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && <View style={[styles.blocks, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.space8,
    marginBottom: 0,
    backgroundColor: colors.borderStrong,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space12,
    paddingVertical: spacing.space12,
    paddingLeft: spacing.space16,
    paddingRight: spacing.space4,
  },
  titles: { flex: 1, gap: 2 },
  blocks: {
    gap: spacing.space12,
    paddingHorizontal: spacing.space16,
    paddingBottom: spacing.space12,
  },
  blocksAboveFooter: { paddingBottom: spacing.space4 },
  footer: { paddingTop: spacing.space8 },
}));
