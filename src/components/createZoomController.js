import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { constrainTransform, IDENTITY_TRANSFORM, zoomAtPoint } from '../photos/zoomTransform.js';

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const SWIPE_MIN_DISTANCE = 64;

/**
 * Returns the `gesture` of a zoomable photo, the `animatedStyle` that follows it without a render,
 * `toggleZoom(point)` and `setViewportSize(size)`. `onSwipe(step)` reports a sideways drag of the
 * unzoomed photo: 1 to the left and -1 to the right. With `fillsWidth`, the photo is as wide as
 * its viewport until the user zooms.
 */
export function createZoomController(photoSize, onSwipe, { fillsWidth = false } = {}) {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let transform = IDENTITY_TRANSFORM;
  let hasUserZoomed = false;
  let viewportSize = { width: 1, height: 1 };

  function setTransform(nextTransform) {
    // An imported photo may have no recorded size.
    const hasSize = photoSize.width > 0 && photoSize.height > 0;
    transform = constrainTransform(nextTransform, hasSize ? photoSize : viewportSize, viewportSize);
    animatedScale.setValue(transform.scale);
    animatedOffset.setValue(transform);
  }

  function toCenteredPoint(x, y) {
    return { x: x - viewportSize.width / 2, y: y - viewportSize.height / 2 };
  }

  function toggleZoom(point = { x: 0, y: 0 }) {
    hasUserZoomed = true;
    const isZoomed = transform.scale > 1;
    setTransform(isZoomed ? IDENTITY_TRANSFORM : zoomAtPoint(transform, DOUBLE_TAP_SCALE, point));
  }

  function setViewportSize(size) {
    viewportSize = size;
    const fillScale =
      (viewportSize.width * photoSize.height) / (viewportSize.height * photoSize.width);
    const shouldFill = fillsWidth && !hasUserZoomed && Number.isFinite(fillScale);
    setTransform(
      shouldFill ? zoomAtPoint(transform, fillScale / transform.scale, { x: 0, y: 0 }) : transform,
    );
  }

  let hasPinched = false;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      hasPinched = true;
      hasUserZoomed = true;
      setTransform(zoomAtPoint(transform, scaleChange, toCenteredPoint(focalX, focalY)));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => {
      hasPinched = false;
    })
    .onChange(({ changeX, changeY }) =>
      setTransform({ ...transform, x: transform.x + changeX, y: transform.y + changeY }),
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (!isCompleted) return;
      const isSwipe = Math.abs(translationX) > Math.max(SWIPE_MIN_DISTANCE, Math.abs(translationY));
      if (isSwipe && transform.scale === 1 && !hasPinched) onSwipe(-Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => toggleZoom(toCenteredPoint(x, y)));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle: {
      transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    },
    toggleZoom,
    setViewportSize,
  };
}
