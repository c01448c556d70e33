import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { flushEdits } from '../store/autosaveThunks.js';
import { selectSaveErrorCode, selectSaveStatus } from '../store/monumentSelectors.js';
import { spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Banner } from './Banner.js';
import { Icon } from './Icon.js';
import { HEADER_MAX_FONT_SCALE } from './ScreenHeader.js';

const APPEARANCES = {
  saved: { text: 'Saved', icon: 'check', iconColor: 'success', textColor: 'textMuted' },
  saving: { text: 'Saving…', icon: 'sync', iconColor: 'textMuted', textColor: 'textMuted' },
  failed: {
    text: 'Not saved',
    icon: 'alert-circle-outline',
    iconColor: 'danger',
    textColor: 'danger',
  },
};

const FAILURE_MESSAGES = {
  STORAGE_FULL: 'This device is out of space. Keep the app open and free some space.',
  WRITE_FAILED: 'Keep the app open; it goes on trying.',
};

/** The header subtitle of an editor. */
export function SaveStatus() {
  const { text, icon, iconColor, textColor } = APPEARANCES[useSelector(selectSaveStatus)];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="helper" color={textColor} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

/** Explains why edits are pending, or renders nothing. `Screen` shows it. */
export function SaveErrorBanner() {
  const dispatch = useDispatch();
  const errorCode = useSelector(selectSaveErrorCode);
  if (errorCode === null) return null;
  return (
    <Banner
      tone="danger"
      title="Your latest changes are not saved yet"
      message={FAILURE_MESSAGES[errorCode]}
      actions={[{ title: 'Try now', onPress: () => dispatch(flushEdits()) }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  banner: { borderRadius: 0 },
});
