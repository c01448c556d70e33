import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow.js';
import { spacing, touchTargets } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a card: `icon`, `title` over `subtitle`, then `value` and `trailing`. With `onPress`
 * the whole row is a button, and `trailing` defaults to a chevron. At a large text size the icon
 * is left out and `value` goes below the title.
 */
export function ListRow({
  icon,
  iconColor = 'accent',
  title,
  subtitle,
  value,
  trailing,
  ...props
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const valueText = value !== undefined && (
    <AppText color="textMuted" numberOfLines={isNarrow ? 2 : 1} style={!isNarrow && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && !isNarrow && <Icon name={icon} size={24} color={iconColor} />}
      <View style={styles.texts}>
        <AppText weight={subtitle ? 'bold' : 'regular'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="helper" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {trailing ?? (props.onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ style, children, ...props }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.primary,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  divider: { height: 1, backgroundColor: colors.border },
  card: { gap: 0, paddingVertical: spacing.xs },
}));
