import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { formatScaleLength } from '../../../plan/describePlan.js';
import { getScaleBar, isInView, toScreenPoint } from '../../../plan/viewport.js';
import { radii, spacing } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';

const SELECTION_RADIUS = 10;
const USER_RADIUS = 9;
const MAX_FONT_SCALE = 1.3;

function Dot({ center, radius, style, ...props }) {
  const frame = {
    left: center.x - radius,
    top: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  return <View style={[useStyles().dot, frame, style]} {...props} />;
}

function UserPosition({ point, viewport, size }) {
  const styles = useStyles();
  const center = toScreenPoint(point, viewport, size);
  // The limit keeps a poor fix at a close zoom from creating a view of many screens.
  const maxRadius = Math.hypot(size.width, size.height);
  const accuracyRadius = Math.min(maxRadius, (point.accuracyM ?? 0) * viewport.scale);
  if (!isInView(center, size, Math.max(USER_RADIUS, accuracyRadius))) return null;
  return (
    <>
      <Dot center={center} radius={accuracyRadius} style={styles.accuracy} />
      <Dot testID="user-position" center={center} radius={USER_RADIUS} style={styles.user} />
    </>
  );
}

/** What follows a gesture at once: the user, the selection, the scale bar and the north arrow. */
export function PlanOverlay({ viewport, size, isThinned, selectedPoint, userPoint }) {
  const styles = useStyles();
  const scaleBar = getScaleBar(viewport.scale);
  const selectionCenter = selectedPoint && toScreenPoint(selectedPoint, viewport, size);
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {userPoint && <UserPosition point={userPoint} viewport={viewport} size={size} />}
      {selectionCenter && isInView(selectionCenter, size, SELECTION_RADIUS) && (
        <Dot center={selectionCenter} radius={SELECTION_RADIUS} style={styles.selection} />
      )}
      <View style={[styles.plate, styles.scale]}>
        <View style={styles.scaleRow}>
          <View style={[styles.scaleBar, { width: scaleBar.width }]} />
          <AppText {...textProps}>{formatScaleLength(scaleBar.lengthM)}</AppText>
        </View>
        {isThinned && (
          <AppText {...textProps} weight="regular" color="textMuted">
            Zoom in to see every monument
          </AppText>
        )}
      </View>
      <View style={[styles.plate, styles.north]}>
        <Icon name="navigation" size={20} />
        <AppText {...textProps}>N</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'none' },
  dot: { position: 'absolute', borderRadius: '50%' },
  accuracy: { opacity: 0.16, backgroundColor: colors.info },
  user: {
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.info,
    boxShadow: `0 0 0 2px ${colors.info}`,
  },
  selection: { borderWidth: 3, borderColor: colors.text, backgroundColor: colors.primary },
  plate: {
    position: 'absolute',
    top: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  scale: { left: spacing.sm },
  scaleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
  north: { right: spacing.sm, alignItems: 'center' },
}));
