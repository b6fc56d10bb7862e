import type { TierItem, Zone } from '@anime/domain/tier-lists';
import { useEffect, useState, type ComponentRef } from 'react';
import { Animated, type GestureResponderEvent, type ScrollView, type View, type ViewProps } from 'react-native';
import { isMouse, useScrollHold } from '../../platform/drag';
import { CELL_GAP, CELL_SIZE } from '../tier-lists';

/** A finger has to rest this long before it drags, so that a board full of items can still be scrolled. */
const HOLD_MS = 220;
const SLOP = 6;
const EDGE = 72;
const SCROLL_STEP = 14;

type Box = ComponentRef<typeof View>;
type Frame = { x: number; y: number; width: number; height: number };

const measure = (box: Box): Promise<Frame> =>
  new Promise((resolve) => box.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));

/** Cells have one size, so a point gives a position among them without measuring each. */
function indexAt(frame: Frame, x: number, y: number): number {
  const pitch = CELL_SIZE + CELL_GAP;
  const columns = Math.max(1, Math.floor((frame.width - CELL_GAP) / pitch));
  const [row, column] = [Math.floor((y - frame.y) / pitch), Math.round((x - frame.x - CELL_GAP) / pitch)];
  return Math.max(0, row) * columns + Math.min(Math.max(column, 0), columns);
}

export interface Drag {
  /** Where the dragged cell is drawn, within the frame. */
  position: Animated.ValueXY;
  /** Props for the view around the scroll view. */
  frameProps: ViewProps & { ref(box: Box | null): void };
  scrollProps: {
    ref(view: ComponentRef<typeof ScrollView> | null): void;
    onScroll(event: { nativeEvent: { contentOffset: { y: number } } }): void;
  };
  noteZone(zone: Zone, box: Box | null): void;
  notePress(item: TierItem, event: GestureResponderEvent): false;
  isHeld(): boolean;
  /** `index` counts the zone's cells as they are drawn, the dragged one included. */
  onDrop(listener: (item: TierItem, zone: Zone, index: number) => void): void;
}

/** Outside React's state, so that a move redraws nothing. */
function createDrag(show: (item: TierItem | null) => void): Drag {
  const [position, zones] = [new Animated.ValueXY(), new Map<Zone, Box>()];
  let frameBox: Box | null = null;
  let scroller: ComponentRef<typeof ScrollView> | null = null;
  let frame: Frame = { x: 0, y: 0, width: 0, height: 0 };
  let press: { item: TierItem; x: number; y: number; isHeld: boolean } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let offset = 0;
  let drop: Parameters<Drag['onDrop']>[0] = () => {};

  const place = (): unknown =>
    press && position.setValue({ x: press.x - frame.x - CELL_SIZE / 2, y: press.y - frame.y - CELL_SIZE / 2 });

  function scrollNearEdges(): void {
    const y = (press?.y ?? 0) - frame.y;
    const direction = Number(y > frame.height - EDGE) - Number(y < EDGE);
    if (direction) scroller?.scrollTo({ y: Math.max(0, offset + direction * SCROLL_STEP), animated: false });
    timer = setTimeout(scrollNearEdges, 16);
  }

  function lift(): void {
    clearTimeout(timer);
    if (!press) return;
    press.isHeld = true;
    place();
    show(press.item);
  }

  function end(): void {
    clearTimeout(timer);
    press = null;
    show(null);
  }

  function shouldDrag(event: GestureResponderEvent): boolean {
    if (!press || press.isHeld) return !!press;
    if (Math.hypot(event.nativeEvent.pageX - press.x, event.nativeEvent.pageY - press.y) < SLOP) return false;
    if (isMouse(event)) lift();
    else end();
    return press !== null;
  }

  async function release(): Promise<void> {
    const released = press;
    end();
    for (const [zone, box] of released ? zones : []) {
      const target = await measure(box);
      if (released && released.y >= target.y - CELL_GAP && released.y <= target.y + target.height)
        return drop(released.item, zone, indexAt(target, released.x, released.y));
    }
  }

  return {
    position,
    isHeld: () => !!press?.isHeld,
    onDrop: (listener) => void (drop = listener),
    noteZone: (zone, box) => void (box ? zones.set(zone, box) : zones.delete(zone)),
    notePress(item, event) {
      press = { item, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, isHeld: false };
      if (frameBox) void measure(frameBox).then((measured) => (frame = measured));
      if (!isMouse(event)) timer = setTimeout(lift, HOLD_MS);
      return false;
    },
    scrollProps: {
      ref: (view) => void (scroller = view),
      onScroll: ({ nativeEvent }) => void (offset = nativeEvent.contentOffset.y),
    },
    frameProps: {
      ref: (box) => void (frameBox = box),
      onMoveShouldSetResponderCapture: shouldDrag,
      onResponderGrant: scrollNearEdges,
      onResponderMove: ({ nativeEvent }) =>
        void (press && Object.assign(press, { x: nativeEvent.pageX, y: nativeEvent.pageY }) && place()),
      onResponderRelease: () => void release(),
      onResponderTerminationRequest: () => false,
      onResponderTerminate: end,
      // A press that never moved is a tap. These arrive whoever the responder is, and wait for its release.
      onTouchEnd: () => void setTimeout(end),
      onTouchCancel: end,
      ...{ onMouseUp: () => void setTimeout(end) },
    },
  };
}

export function useDrag(onDrop: Parameters<Drag['onDrop']>[0]): [drag: Drag, dragged: TierItem | null] {
  const [dragged, setDragged] = useState<TierItem | null>(null);
  const [drag] = useState(() => createDrag(setDragged));
  useEffect(() => drag.onDrop(onDrop));
  useScrollHold(drag.isHeld);
  return [drag, dragged];
}
