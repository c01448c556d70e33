import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Icon } from '../../../components/Icon.js';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail.js';
import { Touchable } from '../../../components/Touchable.js';
import { radii, spacing, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook, useTheme } from '../../../theme/useTheme.js';

const TILE_WIDTH = 100;
const TILE_HEIGHT = 116;
const MAX_TILE_SCALE = 1.4;

/** Tiles grow with the text, so that the "Main" badge does not cover the photo. */
function useTileSize() {
  const scale = Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE));
  return { width: TILE_WIDTH * scale, height: TILE_HEIGHT * scale };
}

export function PhotoTile({ photo, isMain, onOpen, onOpenMenu }) {
  const styles = useStyles();
  const tileSize = useTileSize();
  const photoNumber = photo.order + 1;
  return (
    <View>
      <Touchable
        label={isMain ? `Photo ${photoNumber}, main` : `Photo ${photoNumber}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
      >
        <PhotoThumbnail fileName={photo.fileName} style={tileSize} />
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
  const tileSize = useTileSize();
  return (
    <View style={[tileSize, styles.queuedTile]}>
      <ActivityIndicator accessible accessibilityLabel="Saving photo" color={colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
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
