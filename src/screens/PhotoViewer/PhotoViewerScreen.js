import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { IconButton } from '../../components/IconButton.js';
import { PhotoMenu } from '../../components/PhotoMenu.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ZoomablePhoto } from '../../components/ZoomablePhoto.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDayAndTime } from '../../models/formatTimestamps.js';
import { getMainPhoto } from '../../models/monumentRecord.js';
import { selectChildren, selectMonumentField } from '../../store/monumentSelectors.js';
import { spacing } from '../../theme/tokens.js';

function PhotoCaption({ photo, isMain }) {
  const { clock } = useServices();
  const isDated = !Number.isNaN(Date.parse(photo.takenAt));
  return (
    <View style={styles.caption}>
      {isMain && <Badge text="Main" tone="primary" />}
      <AppText variant="helper" color="textMuted" style={styles.captionText}>
        {isDated ? `Taken ${formatDayAndTime(photo.takenAt, clock.now())}` : 'Date unknown'}
      </AppText>
    </View>
  );
}

/** Opens above the monument's editor, which keeps the record loaded. */
export function PhotoViewerScreen({ navigation, route }) {
  const { monumentId, photoId } = route.params;
  const number = useSelector((state) => selectMonumentField(state, monumentId, 'number'));
  const photos = useSelector((state) => selectChildren(state, monumentId, 'photos'));
  const [selectedPhoto, setSelectedPhoto] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A deleted photo gives way to the one that took its position.
  const photo =
    photos.find(({ id }) => id === photoId) ?? photos[selectedPhoto?.order] ?? photos.at(-1);
  const index = photos.indexOf(photo);

  const showAdjacentPhoto = useCallback(
    (step) => {
      const adjacentPhoto = photos[index + step];
      if (adjacentPhoto) navigation.setParams({ photoId: adjacentPhoto.id });
    },
    [navigation, photos, index],
  );

  function openMenu() {
    navigation.setParams({ photoId: photo.id });
    setSelectedPhoto(photo);
    setIsMenuOpen(true);
  }

  function renderArrow(icon, label, step) {
    return (
      <IconButton
        icon={icon}
        label={label}
        isOutlined
        isDisabled={photos[index + step] === undefined}
        onPress={() => showAdjacentPhoto(step)}
      />
    );
  }

  return (
    <Screen
      footer={
        photo && (
          <BottomBar>
            <View style={styles.row}>
              {renderArrow('chevron-left', 'Previous photo', -1)}
              <PhotoCaption photo={photo} isMain={photo === getMainPhoto(photos)} />
              {renderArrow('chevron-right', 'Next photo', 1)}
            </View>
          </BottomBar>
        )
      }
    >
      <ScreenHeader
        title={photo ? `Photo ${index + 1} of ${photos.length}` : 'Photos'}
        subtitle={`Monument ${number}`}
      >
        {photo && <IconButton icon="dots-vertical" label="Photo options" onPress={openMenu} />}
      </ScreenHeader>
      {photo && (
        <ZoomablePhoto
          fileName={photo.fileName}
          width={photo.width}
          height={photo.height}
          onSwipe={showAdjacentPhoto}
        />
      )}
      {selectedPhoto && (
        <PhotoMenu
          photo={selectedPhoto}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onConfirmationClosed={() => photos.length === 0 && navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, alignItems: 'center', gap: spacing.xs },
  captionText: { textAlign: 'center' },
});
