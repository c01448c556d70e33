import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { TONES } from '../theme/themes.js';
import { radii, spacing, textVariants, touchTargets } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

// The widths, at the default text size, that the text keeps beside one action.
const MIN_BODY_WIDTHS = { plain: 200, titled: 250 };

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

/**
 * A tinted notice with a `title`, a `message` or both. `actions` are `{ title, onPress }`; they
 * stand beside the text when there is room and below it otherwise. A warning or an error is always
 * announced, and another tone when `isAnnounced`.
 */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actions = [],
  isAnnounced = false,
  style,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minBodyWidth =
    MIN_BODY_WIDTHS[title ? 'titled' : 'plain'] * fontScale * Math.max(1, actions.length);
  const { text: toneColor, surface } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert || isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[surface] }, style]}>
      <View style={[styles.body, { flexBasis: minBodyWidth }]}>
        <View style={[styles.icon, { height: textVariants.helper.lineHeight * fontScale }]}>
          <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={toneColor} />
        </View>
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
        <View style={[styles.actions, actions.length > 1 && styles.widenedActions]}>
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
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  icon: { justifyContent: 'center' },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
  // Two titles need the banner's padding to share a line on a small phone.
  widenedActions: { marginLeft: -spacing.sm },
  action: {
    justifyContent: 'center',
    minWidth: touchTargets.minimum,
    maxWidth: '100%',
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.sm,
  },
});
