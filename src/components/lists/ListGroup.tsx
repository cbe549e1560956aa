import { useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '../../theme';
import { IsInOverlayContext } from '../overlays/Overlay';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface ListGroupProps extends Partial<RowPosition> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The panel around rows. A virtualised list draws the same panel row by row:
 * `<ListGroup {...getRowPosition(index, rows.length)}>`.
 */
export function ListGroup({ isFirst = true, isLast = true, children, style }: ListGroupProps) {
  const styles = useStyles();
  const isInOverlay = useContext(IsInOverlayContext);
  return (
    <View
      style={[
        styles.panel,
        isInOverlay && styles.inOverlay,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
        style,
      ]}
    >
      <View style={isFirst && styles.firstDividerClip}>{children}</View>
    </View>
  );
}

/** Every row draws this line along its top edge; `ListGroup` clips that of the first row. */
export function RowDivider({ inset = 0 }: { inset?: number }) {
  return <Divider style={[useStyles().divider, { left: inset }]} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inOverlay: { borderRadius: radius.card },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  firstDividerClip: { marginTop: -1 },
  divider: { position: 'absolute', top: 0, right: 0, height: 1 },
}));
