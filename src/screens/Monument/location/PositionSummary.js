import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { IconButton } from '../../../components/IconButton.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { formatAccuracy, formatCoordinates, isLowAccuracy } from '../../../location/positions.js';
import { CAPTURE_SECONDS } from '../../../location/startCapture.js';
import { spacing } from '../../../theme/tokens.js';

function describeMissingAccuracy({ locationSource, accuracyM }) {
  if (locationSource === 'manual') return 'Entered manually';
  return accuracyM === null ? 'Accuracy unknown' : null;
}

export function AccuracyBadge({ position }) {
  if (position.lat === null || describeMissingAccuracy(position)) return null;
  return (
    <Badge
      text={`± ${formatAccuracy(position)}`}
      tone={isLowAccuracy(position) ? 'warning' : 'success'}
    />
  );
}

export function PositionSummary({ position, isSearching, onClear }) {
  if (position.lat === null) {
    return (
      <AppText color="textMuted" style={styles.placeholder}>
        {isSearching ? 'Looking for GPS…' : 'No location recorded'}
      </AppText>
    );
  }
  const accuracyNote = describeMissingAccuracy(position);
  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <AppText variant="cardTitle" selectable>
          {formatCoordinates(position)}
        </AppText>
        {accuracyNote && (
          <AppText variant="helper" color="textMuted">
            {accuracyNote}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close-circle-outline"
        label="Clear location"
        color="textMuted"
        onPress={onClear}
        style={styles.inset}
      />
    </View>
  );
}

export function CaptureProgress({ remainingSeconds }) {
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar
          fraction={1 - remainingSeconds / CAPTURE_SECONDS}
          label="Finding the best location"
        />
      </View>
      <AppText variant="helper" color="textMuted" style={styles.countdown}>
        {`Stay at the stone · ${remainingSeconds} s`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  // As high as the coordinates, so that the first fix does not move the buttons.
  placeholder: { paddingVertical: 1 },
  inset: { margin: -spacing.md, marginLeft: 0 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  bar: { flexGrow: 1, flexBasis: 64 },
  countdown: { fontVariant: ['tabular-nums'] },
});
