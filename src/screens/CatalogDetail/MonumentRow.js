import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ConditionBadge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { PhotoThumbnail } from '../../components/PhotoThumbnail.js';
import { Touchable } from '../../components/Touchable.js';
import { formatPartialDate } from '../../dates/formatPartialDate.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { getConditionLabel } from '../../models/enums.js';
import { spacing } from '../../theme/tokens.js';
import { MatchExcerpt, useMatchExcerpt } from './MatchExcerpt.js';
import { useCatalogLayout } from './useCatalogLayout.js';

const THUMBNAIL_SIZE = 56;
const DIGIT_WIDTH = 10.5;
const MAX_NUMBER_FONT_SCALE = 1.3;
// With less room beside the number, or with larger text, the badge goes below the name.
const MIN_INLINE_BADGE_WIDTH = 335;

function formatDetails({ deathDate, personCount, plotRef }, deathPrefix) {
  const details = [
    deathDate !== '' && `${deathPrefix} ${formatPartialDate(deathDate)}`,
    personCount > 1 && `${personCount}\u00A0persons`,
  ].filter(Boolean);
  return details.join(' · ') || plotRef;
}

/**
 * A row of `listMonumentRows`, with the match of the search `query`, if any. `relativePosition`
 * replaces the details, and `hasChevron` the badge. `digitCount` aligns the numbers of
 * neighbouring rows.
 */
export const MonumentRow = memo(function MonumentRow({
  monument,
  query = null,
  relativePosition,
  hasChevron = false,
  digitCount = 2,
  onPress,
}) {
  const { fontScale } = useWindowDimensions();
  const { columnWidth } = useCatalogLayout();
  const isNarrow = useIsNarrow();
  const excerpt = useMatchExcerpt(monument, query);
  const { number, personName, condition } = monument;
  const name = personName || 'No name yet';
  const details = relativePosition ?? formatDetails(monument, 'd.');
  const label = [
    `Monument ${number}`,
    name,
    relativePosition ?? formatDetails(monument, 'died'),
    getConditionLabel(condition),
    excerpt && `${excerpt.source}: ${excerpt.before}${excerpt.match}${excerpt.after}`,
  ];
  const numberWidth = digitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_NUMBER_FONT_SCALE);
  const hasBadge = !hasChevron;
  const isBadgeInline = (columnWidth - numberWidth) / fontScale >= MIN_INLINE_BADGE_WIDTH;

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(monument.id)}
      style={styles.row}
    >
      <View style={styles.main}>
        <View style={isNarrow ? styles.stackedIdentity : styles.main}>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            style={[styles.number, { minWidth: numberWidth }]}
          >
            {number}
          </AppText>
          <PhotoThumbnail fileName={monument.mainPhotoFileName} size={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={personName ? 'text' : 'textMuted'}
            numberOfLines={isNarrow ? 3 : 2}
          >
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="helper" color="textMuted" numberOfLines={2}>
              {details}
            </AppText>
          )}
          {hasBadge && !isBadgeInline && (
            <ConditionBadge condition={condition} style={styles.stackedBadge} />
          )}
        </View>
        {hasBadge && isBadgeInline && <ConditionBadge condition={condition} />}
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </View>
      {excerpt && <MatchExcerpt excerpt={excerpt} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  stackedIdentity: { alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
  number: { textAlign: 'center' },
  texts: { flex: 1 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
