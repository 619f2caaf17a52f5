import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type FlatList,
  type FlatListProps,
  type View,
} from 'react-native';
import { DragGeometry } from '../domain/DragGeometry';
import type { Position, TreeNode, TreeRow } from '../domain/tree';

/** What a row tells the list. It never changes, so a drag renders only the rows that it marks. */
export interface DragHandlers {
  measure: (row: TreeRow, height: number) => void;
  start: (row: TreeRow, pageY: number) => void;
  follow: (pageY: number) => void;
  release: (row: TreeRow) => void;
  cancel: () => void;
}

interface TreeDrag {
  dragged?: TreeRow;
  /** The row under which the dragged one would land. */
  afterId?: string;
  /** How far the finger is below the top of the frame. */
  fingerTop: Animated.Value;
  handlers: DragHandlers;
  frameRef: RefObject<View | null>;
  listRef: RefObject<FlatList<TreeRow> | null>;
  onScroll: FlatListProps<TreeRow>['onScroll'];
}

const TICK_MS = 30;

export function useTreeDrag(
  rows: TreeRow[],
  onDrop: (node: TreeNode, position: Position) => void,
): TreeDrag {
  const [dragged, setDragged] = useState<TreeRow>();
  const [afterId, setAfterId] = useState<string>();
  const [fingerTop] = useState(() => new Animated.Value(0));
  const frameRef = useRef<View>(null);
  const listRef = useRef<FlatList<TreeRow>>(null);
  const [drag] = useState(() => new DragGeometry());
  const latest = useRef({ rows, onDrop });
  useEffect(() => {
    latest.current = { rows, onDrop };
  });

  const handlers = useMemo((): DragHandlers => {
    function follow(pageY: number): void {
      drag.fingerY = pageY;
      fingerTop.setValue(pageY - drag.frame.top);
    }
    return {
      follow,
      measure: (row, height) => drag.heights.set(row.id, height),
      start(row, pageY) {
        drag.startAt(pageY);
        frameRef.current?.measure((_x, _y, _width, height, _left, top) => {
          drag.frame = { top, bottom: top + height };
          follow(drag.fingerY);
        });
        setAfterId(drag.dropOf(row, latest.current.rows).afterId);
        setDragged(row);
      },
      release(row) {
        setDragged(undefined);
        latest.current.onDrop(
          row.node,
          drag.dropOf(row, latest.current.rows).position,
        );
      },
      cancel: () => setDragged(undefined),
    };
  }, [drag, fingerTop]);

  // A finger that rests at an edge sends no events, and the list has to keep scrolling under it.
  useEffect(() => {
    if (!dragged) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (drag.edgeScroll !== 0) {
        listRef.current?.scrollToOffset({
          offset: Math.max(0, drag.scrollY + drag.edgeScroll),
          animated: false,
        });
      }
      setAfterId(drag.dropOf(dragged, rows).afterId);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [drag, dragged, rows]);

  return {
    dragged,
    afterId: dragged && afterId,
    fingerTop,
    handlers,
    frameRef,
    listRef,
    onScroll: ({ nativeEvent }) => {
      drag.scrollY = nativeEvent.contentOffset.y;
    },
  };
}
