import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const DISMISS_DISTANCE = 140;
/** A swipe is judged by where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.15;

type PhotoGestureOptions = {
  readonly width: number;
  readonly height: number;
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onPageChange: (pageIndex: number) => void;
  readonly onDismiss: () => void;
};

type PhotoGestures = {
  gesture: ComposedGesture;
  /** For the row of pages. */
  pagerStyle: AnimatedStyle<ViewStyle>;
  /** For the content of each page. */
  zoomStyle: AnimatedStyle<ViewStyle>;
};

/** Pinch and double tap zoom. A drag moves a zoomed photo; otherwise it changes the page or, downwards, dismisses. */
export function usePhotoGestures({
  width,
  height,
  pageIndex,
  pageCount,
  onPageChange,
  onDismiss,
}: PhotoGestureOptions): PhotoGestures {
  const pagerX = useSharedValue(-pageIndex * width);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    pagerX.set(withTiming(-pageIndex * width));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [pageIndex, pageCount, width, pagerX, scale, offsetX, offsetY]);

  function moveWithinBounds(x: number, y: number): void {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(y, -height * overflowRatio, height * overflowRatio));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    scale.set(nextScale);
    // The point between the fingers stays where it is.
    moveWithinBounds(
      offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
      offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
    );
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() > 1) {
        moveWithinBounds(offsetX.get() + changeX, offsetY.get() + changeY);
        return;
      }
      const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
      pagerX.set(-pageIndex * width + (isHorizontal ? translationX : 0));
      offsetY.set(isHorizontal ? 0 : Math.max(translationY, 0));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const isSwipe = scale.get() === 1 && offsetY.get() === 0 && Math.abs(distance) > SWIPE_DISTANCE;
      const nextIndex = isSwipe ? clamp(pageIndex - Math.sign(distance), 0, pageCount - 1) : pageIndex;
      pagerX.set(withTiming(-nextIndex * width));
      if (nextIndex !== pageIndex) scheduleOnRN(onPageChange, nextIndex);
      if (scale.get() > 1) return;
      if (offsetY.get() > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });

  return {
    gesture: Gesture.Simultaneous(pinch, doubleTap, pan),
    pagerStyle: useAnimatedStyle(() => ({ transform: [{ translateX: pagerX.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
    })),
  };
}
