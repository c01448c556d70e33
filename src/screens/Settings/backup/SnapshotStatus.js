import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatDayAndTime } from '../../../models/formatTimestamps.js';
import { selectSettings } from '../../../store/settingsSlice.js';
import { spacing } from '../../../theme/tokens.js';

function describeStatus({ lastAutoSnapshotAt, lastAutoSnapshotOk }, now) {
  if (lastAutoSnapshotAt === null) {
    return { icon: 'history', color: 'textMuted', text: 'No automatic snapshot yet' };
  }
  const time = formatDayAndTime(lastAutoSnapshotAt, now);
  if (lastAutoSnapshotOk) {
    return { icon: 'check-circle', color: 'success', text: `Automatic snapshot saved ${time}` };
  }
  const text = `Automatic snapshot failed ${time}. Check that this device has free space.`;
  return { icon: 'alert-circle', color: 'danger', text };
}

export function SnapshotStatus() {
  const { clock } = useServices();
  const { icon, color, text } = describeStatus(useSelector(selectSettings), clock.now());
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText variant="helper" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
