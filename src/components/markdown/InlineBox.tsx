import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface InlineBoxProps {
  width: number;
  height: number;
  /** The part of `height` that is below the baseline. */
  depth: number;
  children: ReactNode;
}

/** Positions a view in a line of text, where it would otherwise stand on the baseline. */
export function InlineBox({ width, height, depth, children }: InlineBoxProps) {
  return (
    <View style={{ width, height: height - depth }}>
      <View style={[styles.content, { width, height, bottom: -depth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: 0 },
});
