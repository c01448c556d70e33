import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { PhotoThumbnail } from '../../components/PhotoThumbnail.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useServices } from '../../hooks/useServices.js';
import { formatCount, formatPercent } from '../../models/formatQuantities.js';
import { formatRelativeTime } from '../../models/formatTimestamps.js';
import { spacing } from '../../theme/tokens.js';

const COVER_SIZE = 72;

export function CatalogCard({ catalog, onOpen, onOpenMenu }) {
  const { clock } = useServices();
  const isNarrow = useIsNarrow();
  const { name, locationText, monumentCount, transcribedCount } = catalog;
  const countText = formatCount(monumentCount, 'monument');
  const editedText = `Edited ${formatRelativeTime(catalog.updatedAt, clock.now())}`;
  const progressText =
    monumentCount > 0 && `${formatPercent(transcribedCount, monumentCount)} transcribed`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, locationText, countText, progressText, editedText].filter(Boolean).join(', ')}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={styles.content}
      >
        <View style={isNarrow ? styles.stackedHeader : styles.header}>
          <PhotoThumbnail
            fileName={catalog.coverPhotoFileName}
            size={COVER_SIZE}
            emptyIcon="image-outline"
          />
          <View style={!isNarrow && styles.texts}>
            <AppText variant="cardTitle" numberOfLines={isNarrow ? 5 : 3}>
              {name}
            </AppText>
            {locationText !== '' && (
              <AppText variant="helper" color="textMuted" numberOfLines={2}>
                {locationText}
              </AppText>
            )}
            <AppText variant="helper" color="textMuted">
              {editedText}
            </AppText>
          </View>
        </View>
        <View style={styles.progress}>
          <View style={styles.counts}>
            <AppText variant="label" weight="bold">
              {countText}
            </AppText>
            <AppText variant="helper" color="textMuted">
              {progressText}
            </AppText>
          </View>
          <ProgressBar label="Transcribed" fraction={transcribedCount / (monumentCount || 1)} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${name}`}
        color="textMuted"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxl,
  },
  stackedHeader: { gap: spacing.sm },
  texts: { flex: 1 },
  progress: { gap: spacing.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  menuButton: { position: 'absolute', top: spacing.xxl + spacing.xs, right: spacing.xs },
});
