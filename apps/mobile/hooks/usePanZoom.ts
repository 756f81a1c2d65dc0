import { useCallback, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import type { Point, Size } from '@memorial/core/tree-layout';

const SMALLEST = 0.2;
const LARGEST = 2;
const CLICK_AFTER_DRAG_MS = 200;

/** Along one axis: content that fits is centred, and other content cannot be dragged out of sight. */
function keptInView(offset: number, content: number, frame: number): number {
  'worklet';
  return content <= frame ? (frame - content) / 2 : Math.min(0, Math.max(frame - content, offset));
}

interface PanZoom {
  gesture: ComposedGesture;
  /** For content whose transform origin is its top left corner. */
  style: AnimatedStyle<ViewStyle>;
  zoomBy(factor: number): void;
  /** A browser ends a drag with a click on whatever was dragged, which is not a tap. */
  justDragged(): boolean;
}

/** Drag and pinch `content` inside `frame`. The point `focus` of the content is brought to the middle when it changes. */
export function usePanZoom(content: Size, frame: Size, focus: Point): PanZoom {
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });
  const draggedAt = useSharedValue(0);
  // Only plain numbers cross to the UI thread.
  const { width, height } = content;
  const { width: frameWidth, height: frameHeight } = frame;

  function place(x: number, y: number, scale: number): void {
    'worklet';
    view.set({ x: keptInView(x, width * scale, frameWidth), y: keptInView(y, height * scale, frameHeight), scale });
  }

  function zoomAround(aroundX: number, aroundY: number, factor: number): void {
    'worklet';
    const { x, y, scale } = view.get();
    const showingAll = Math.min(scale, 1, frameWidth / width, frameHeight / height);
    const next = Math.min(LARGEST, Math.max(SMALLEST, showingAll, scale * factor));
    place(aroundX - ((aroundX - x) * next) / scale, aroundY - ((aroundY - y) * next) / scale, next);
  }

  useEffect(() => {
    const { scale } = view.get();
    place(frameWidth / 2 - focus.x * scale, frameHeight / 2 - focus.y * scale, scale);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `place` is new at each render, and uses only these
  }, [focus.x, focus.y, width, height, frameWidth, frameHeight]);

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = view.get();
      place(x + changeX, y + changeY, scale);
    })
    // eslint-disable-next-line react-hooks/purity -- this runs when a drag ends, not while rendering
    .onEnd(() => draggedAt.set(Date.now()));
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ focalX, focalY, scaleChange }) => zoomAround(focalX, focalY, scaleChange));

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    style,
    zoomBy: (factor) => zoomAround(frameWidth / 2, frameHeight / 2, factor),
    justDragged: useCallback(() => Math.abs(Date.now() - draggedAt.get()) < CLICK_AFTER_DRAG_MS, [draggedAt]),
  };
}
