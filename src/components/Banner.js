import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { TONES } from '../theme/themes.js';
import { radii, spacing, touchTargets } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

/**
 * A tinted notice with a `title`, a `message` or both. `actions` are `{ title, onPress }`; they
 * stand beside the text when there is room and below it otherwise.
 */
export function Banner({ tone = 'info', icon, title, message, actions = [], style }) {
  const { colors } = useTheme();
  const { text: toneColor, surface } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[surface] }, style]}>
      <View style={styles.body}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={toneColor} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText variant="label" weight="bold">
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText variant="helper">{message}</AppText>}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable
              key={action.title}
              label={action.title}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <AppText variant="label" weight="bold" color={toneColor}>
                {action.title}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  body: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
  action: {
    justifyContent: 'center',
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.sm,
  },
});
