import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { ZoomablePhoto } from '../../components/ZoomablePhoto.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { getMainPhoto } from '../../models/monumentRecord.js';
import { radii, spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

// The text keeps one line and a margin of this height. When the keys leave less, the photo shrinks.
const LINE_HEIGHT = touchTargets.minimum;

/** Shows one of `photos` above `children`, or beside them on a tablet and in landscape unless `isNarrow`. */
export function PhotoLayout({ photos, isPhotoShown, isNarrow, children }) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const isSideBySide = (useIsTablet() || width > height) && !isNarrow;
  const [photoIndex, setPhotoIndex] = useState(() => photos.indexOf(getMainPhoto(photos)));
  const photoCount = photos.length;
  // A photo can finish importing while the editor is open.
  const shownIndex = Math.max(photoIndex, 0);
  const photo = photos[shownIndex];
  const switchPhoto = useCallback(
    (step) => setPhotoIndex((index) => (Math.max(index, 0) + step + photoCount) % photoCount),
    [photoCount],
  );

  return (
    <View testID="photo-layout" style={[styles.layout, isSideBySide && styles.sideBySide]}>
      {isPhotoShown && photo && (
        <View style={styles.photo}>
          <ZoomablePhoto
            fileName={photo.fileName}
            width={photo.width}
            height={photo.height}
            fillsWidth
            onSwipe={switchPhoto}
          />
          {photoCount > 1 && (
            <Touchable
              label={`Photo ${shownIndex + 1} of ${photoCount}, show next`}
              onPress={() => switchPhoto(1)}
              style={styles.switchButton}
            >
              <View style={styles.counter}>
                <AppText variant="caption" color="onPhoto" maxFontSizeMultiplier={1.3}>
                  {`${shownIndex + 1} / ${photoCount}`}
                </AppText>
                <Icon name="chevron-right" size={16} color="onPhoto" />
              </View>
            </Touchable>
          )}
        </View>
      )}
      <View style={[styles.text, !isSideBySide && { minHeight: LINE_HEIGHT * (fontScale + 1) }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layout: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  photo: { flex: 2, overflow: 'hidden' },
  text: { flex: 3 },
  switchButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    minHeight: touchTargets.minimum,
    padding: spacing.sm,
  },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
}));
