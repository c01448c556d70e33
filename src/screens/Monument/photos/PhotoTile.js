import { ActivityIndicator, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Icon } from '../../../components/Icon.js';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail.js';
import { Touchable } from '../../../components/Touchable.js';
import { radii, spacing, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook, useTheme } from '../../../theme/useTheme.js';

const TILE_WIDTH = 100;
const TILE_HEIGHT = 116;

export function PhotoTile({ photo, isMain, onOpen, onOpenMenu }) {
  const styles = useStyles();
  const photoNumber = photo.order + 1;
  return (
    <View>
      <Touchable
        label={isMain ? `Photo ${photoNumber}, main` : `Photo ${photoNumber}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
      >
        <PhotoThumbnail fileName={photo.fileName} style={styles.tile} />
        {isMain && <Badge text="Main" tone="primary" style={styles.badge} />}
      </Touchable>
      <Touchable
        label={`Options for photo ${photoNumber}`}
        onPress={onOpenMenu}
        style={styles.menu}
      >
        <View style={styles.menuIcon}>
          <Icon name="dots-vertical" size={20} color="onPhoto" />
        </View>
      </Touchable>
    </View>
  );
}

/** Stands for a photo that is being imported. */
export function QueuedPhotoTile() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.queuedTile]}>
      <ActivityIndicator accessible accessibilityLabel="Saving photo" color={colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT },
  queuedTile: {
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  menu: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    padding: spacing.xs,
  },
  menuIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
