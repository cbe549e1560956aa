import { useEffect, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { sumBy } from '../../../core';

/** Rows report their heights over several frames, and the anchor is applied after each report. */
const ANCHOR_DURATION_MS = 1000;

type Rows = readonly (readonly string[])[];
type RowEdge = 'top' | 'bottom';

interface Anchor {
  messageId: string;
  edge: RowEdge;
  /** The distance from the bottom of the viewport at which `edge` stays. */
  position: number;
  /** Set once the list has the message, which can take any time to load. */
  expiresAt?: number;
}

export type ScrollAnchor = ReturnType<typeof createScrollAnchor>;

/** `rows` holds the message ids of each row of the inverted list, from the bottom up. */
export function useScrollAnchor(
  listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
  rows: Rows
): ScrollAnchor {
  const [scrollAnchor] = useState(() =>
    createScrollAnchor(offset => listRef.current?.scrollToOffset({ offset, animated: false }))
  );
  useEffect(() => scrollAnchor.setRows(rows), [scrollAnchor, rows]);
  return scrollAnchor;
}

/**
 * An inverted list grows upwards, so a row that changes height moves everything above its bottom
 * edge. This keeps one edge of one row where it is on screen by scrolling the same distance.
 */
function createScrollAnchor(scrollToOffset: (offset: number) => void) {
  const rowHeights = new Map<string, number>();
  let rows: Rows = [];
  let scrollOffset = 0;
  let anchor: Anchor | null = null;

  function findRowIndex(messageId: string): number {
    return rows.findIndex(row => row.includes(messageId));
  }

  function getEdgeOffset(messageId: string, edge: RowEdge): number {
    const rowsBelow = rows.slice(0, findRowIndex(messageId) + (edge === 'top' ? 1 : 0));
    return sumBy(rowsBelow, ([firstId = '']) => rowHeights.get(firstId) ?? 0);
  }

  function applyAnchor() {
    if (!anchor || findRowIndex(anchor.messageId) < 0) return;
    anchor.expiresAt ??= Date.now() + ANCHOR_DURATION_MS;
    if (Date.now() > anchor.expiresAt) return;
    scrollToOffset(Math.max(0, getEdgeOffset(anchor.messageId, anchor.edge) - anchor.position));
  }

  function anchorEdge(messageId: string, edge: RowEdge, position: number) {
    anchor = { messageId, edge, position };
    applyAnchor();
  }

  return {
    anchorEdge,
    getEdgePosition: (messageId: string, edge: RowEdge) =>
      getEdgeOffset(messageId, edge) - scrollOffset,
    clearAnchor: () => {
      anchor = null;
    },
    setScrollOffset: (offset: number) => {
      scrollOffset = offset;
    },
    setRows: (nextRows: Rows) => {
      rows = nextRows;
      applyAnchor();
    },
    setRowHeight: (firstId: string, height: number) => {
      rowHeights.set(firstId, height);
      applyAnchor();
    },
  };
}
