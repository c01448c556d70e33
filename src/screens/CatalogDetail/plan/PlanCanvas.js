import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describePlan } from '../../../plan/describePlan.js';
import { findTappedPoints, layoutPlan } from '../../../plan/layoutPlan.js';
import { panViewport, toGroundPoint, toScreenPoint, zoomViewport } from '../../../plan/viewport.js';
import { PlanDrawing } from './PlanDrawing.js';
import { PlanOverlay } from './PlanOverlay.js';

const TAP_MAX_DISTANCE = 10;

function createGesture({ size, updateViewport }, onTap) {
  const pan = Gesture.Pan()
    .withTestId('plan-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      updateViewport((viewport) => panViewport(viewport, changeX, changeY)),
    );
  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateViewport((viewport) => {
        const anchor = toGroundPoint({ x: focalX, y: focalY }, viewport, size);
        return zoomViewport(viewport, scaleChange, anchor);
      }),
    );
  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(onTap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** While a gesture outruns the layout, the last drawing is moved and scaled to follow it. */
function PlanLayers({ points, viewport, size, ...overlayProps }) {
  const drawnViewport = useDeferredValue(viewport);
  const layout = useMemo(
    () => layoutPlan(points, drawnViewport, size),
    [points, drawnViewport, size],
  );
  const { x, y } = toScreenPoint(drawnViewport, viewport, size);
  const transform = [
    { translateX: x - size.width / 2 },
    { translateY: y - size.height / 2 },
    { scale: viewport.scale / drawnViewport.scale },
  ];
  return (
    <>
      <View style={[styles.drawing, size, { transform }]}>
        <PlanDrawing layout={layout} size={size} />
      </View>
      <PlanOverlay viewport={viewport} size={size} isThinned={layout.isThinned} {...overlayProps} />
    </>
  );
}

/** Fills its parent. `camera` is the result of `usePlanViewport`. */
export function PlanCanvas({ plan, camera, selectedPoint, userPoint, onSelectPoints }) {
  const { viewport, size, resizeView } = camera;
  const gesture = createGesture(camera, (screenPoint) =>
    onSelectPoints(findTappedPoints(plan.points, screenPoint, viewport, size)),
  );

  // A screen that another one covers can be laid out at zero size.
  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width > 0 && height > 0) resizeView({ width, height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={describePlan(plan)}
        collapsable={false}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {viewport && (
          <PlanLayers
            points={plan.points}
            viewport={viewport}
            size={size}
            selectedPoint={selectedPoint}
            userPoint={userPoint}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
