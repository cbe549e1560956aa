import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const LEVEL_WIDTH = 24;
const FULL_WIDTH_LEVEL_COUNT = 2;
// Deeper levels are narrower, and then stop, to leave room for the name on a small phone.
const DEEP_LEVEL_WIDTH = 10;
const MAX_LEVEL_COUNT = 6;

/** The leading icons of a row in the folder tree. */
export function Indent({ depth, children }: { depth: number; children: ReactNode }) {
  const fullWidthCount = Math.min(depth, FULL_WIDTH_LEVEL_COUNT);
  const deepCount = Math.min(depth, MAX_LEVEL_COUNT) - fullWidthCount;
  const marginLeft = fullWidthCount * LEVEL_WIDTH + deepCount * DEEP_LEVEL_WIDTH;
  return <View style={[styles.icons, { marginLeft }]}>{children}</View>;
}

const styles = StyleSheet.create({
  icons: {
    minWidth: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginRight: -4,
  },
});
