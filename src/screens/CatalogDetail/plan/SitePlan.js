import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition.js';
import { createPlan, findOrigin } from '../../../plan/createPlan.js';
import { isInView, toScreenPoint, zoomViewport } from '../../../plan/viewport.js';
import { radii, spacing } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { useCatalogLayout } from '../useCatalogLayout.js';
import { PlanButtons } from './PlanButtons.js';
import { PlanCanvas } from './PlanCanvas.js';
import { PlanLegend } from './PlanLegend.js';
import { SelectionCard } from './SelectionCard.js';
import { usePlanSelection } from './usePlanSelection.js';
import { usePlanViewport } from './usePlanViewport.js';

// Nearer to the edge, a point can be behind the buttons.
const REVEAL_INSET = 56;

const WAITING_MESSAGE =
  'Waiting for your location. Check that it is switched on in this device’s settings.';
const DENIED_MESSAGE = 'Allow location to see where you stand.';

/** `monuments` are those with a position, at least one. */
export function SitePlan({
  catalogId,
  monuments,
  unlocatedCount,
  onShowUnlocated,
  onOpenMonument,
}) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasSidePanel = useCatalogLayout().isWide && width > height;
  // A fixed origin keeps the viewport in place when an edit reloads the monuments.
  const [origin] = useState(() => findOrigin(monuments));
  const plan = useMemo(() => createPlan(monuments, origin), [monuments, origin]);
  const camera = usePlanViewport(plan.bounds);
  const selection = usePlanSelection(plan.points);
  const { fix, isPermitted, requestPermission } = useCurrentPosition();
  const [hasAskedForPosition, setHasAskedForPosition] = useState(false);
  const userPoint = fix && { ...plan.project(fix), accuracyM: fix.accuracyM };

  function centerOnPoint({ eastM, northM }) {
    camera.updateViewport((viewport) => ({ ...viewport, eastM, northM }));
  }

  function revealPoint(point) {
    const { viewport, size } = camera;
    if (!isInView(toScreenPoint(point, viewport, size), size, -REVEAL_INSET)) centerOnPoint(point);
  }

  // A card, a rotation or a change of text size can resize the plan past the selected point.
  const revealSelection = useEffectEvent(() => selection.point && revealPoint(selection.point));
  useEffect(() => {
    revealSelection();
  }, [camera.size]);

  function selectTappedPoints(points) {
    // The card resizes the canvas, which would refit the plan under the finger.
    camera.updateViewport((viewport) => viewport);
    selection.selectGroup(points, 'at this spot');
  }

  function showOutliers() {
    selection.selectGroup(plan.outliers, 'far from the others');
    centerOnPoint(plan.outliers[0]);
  }

  function fitPlan() {
    selection.selectGroup([], '');
    camera.fitPlan();
  }

  const locateUser = useAsyncAction(async () => {
    if (userPoint) return centerOnPoint(userPoint);
    if (!isPermitted) await requestPermission();
    setHasAskedForPosition(true);
  });

  return (
    <View style={[styles.container, hasSidePanel && styles.wideContainer]}>
      <View style={styles.canvas}>
        <PlanCanvas
          plan={plan}
          camera={camera}
          selectedPoint={selection.point}
          userPoint={userPoint}
          onSelectPoints={selectTappedPoints}
        />
        {camera.viewport && (
          <PlanButtons
            hasUserPosition={fix !== null}
            onLocate={locateUser.run}
            onFit={fitPlan}
            onZoom={(factor) =>
              camera.updateViewport((viewport) => zoomViewport(viewport, factor, selection.point))
            }
          />
        )}
      </View>
      <ScrollView
        style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={styles.panelContent}
      >
        <ErrorBanner error={locateUser.error} />
        {hasAskedForPosition && !fix && (
          <Banner
            isAnnounced
            message={isPermitted ? WAITING_MESSAGE : DENIED_MESSAGE}
            actions={[{ title: 'Dismiss', onPress: () => setHasAskedForPosition(false) }]}
          />
        )}
        {selection.point && (
          <SelectionCard
            catalogId={catalogId}
            selection={selection}
            fix={fix}
            onStep={(step) => revealPoint(selection.stepSelection(step))}
            onOpenMonument={onOpenMonument}
          />
        )}
        {(hasSidePanel || !selection.point) && (
          <PlanLegend
            isCard={hasSidePanel}
            unlocatedCount={unlocatedCount}
            outlierCount={plan.outliers.length}
            onShowUnlocated={onShowUnlocated}
            onShowOutliers={showOutliers}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  wideContainer: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.lg },
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  bottomPanel: { flexGrow: 0, maxHeight: '45%' },
  sidePanel: { flexGrow: 0, width: 360 },
  panelContent: { gap: spacing.sm },
}));
