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
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDayAndTime } from '../../models/formatTimestamps.js';
import { getMainPhoto } from '../../models/monumentRecord.js';
import { selectChildren, selectMonumentField } from '../../store/monumentSelectors.js';
import { spacing } from '../../theme/tokens.js';

function describeTakenAt({ takenAt }, now) {
  const isDated = !Number.isNaN(Date.parse(takenAt));
  return isDated ? `Taken ${formatDayAndTime(takenAt, now)}` : 'Date unknown';
}

function PhotoCaption({ text, isMain }) {
  return (
    <View style={styles.caption}>
      {isMain && <Badge text="Main" tone="primary" />}
      <AppText variant="helper" color="textMuted" style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

/** Opens above the monument's editor, which keeps the record loaded. */
export function PhotoViewerScreen({ navigation, route }) {
  const { monumentId, photoId } = route.params;
  const { clock } = useServices();
  // In landscape the header takes the bottom bar's content, which leaves its height to the photo.
  const isCompact = useIsPhoneLandscape();
  const number = useSelector((state) => selectMonumentField(state, monumentId, 'number'));
  const photos = useSelector((state) => selectChildren(state, monumentId, 'photos'));
  const [selectedPhoto, setSelectedPhoto] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A deleted photo gives way to the one that took its position.
  const photo =
    photos.find(({ id }) => id === photoId) ?? photos[selectedPhoto?.order] ?? photos.at(-1);
  const index = photos.indexOf(photo);
  const isMain = photo === getMainPhoto(photos);
  const takenAtText = photo && describeTakenAt(photo, clock.now());
  const headerDetails = photo && isCompact ? [isMain && 'Main', takenAtText] : [];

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
        isOutlined={!isCompact}
        isDisabled={photos[index + step] === undefined}
        onPress={() => showAdjacentPhoto(step)}
      />
    );
  }

  const previousArrow = renderArrow('chevron-left', 'Previous photo', -1);
  const nextArrow = renderArrow('chevron-right', 'Next photo', 1);

  return (
    <Screen
      footer={
        photo &&
        !isCompact && (
          <BottomBar>
            <View style={styles.row}>
              {previousArrow}
              <PhotoCaption text={takenAtText} isMain={isMain} />
              {nextArrow}
            </View>
          </BottomBar>
        )
      }
    >
      <ScreenHeader
        title={photo ? `Photo ${index + 1} of ${photos.length}` : 'Photos'}
        subtitle={[`Monument ${number}`, ...headerDetails].filter(Boolean).join(' · ')}
      >
        {isCompact && previousArrow}
        {isCompact && nextArrow}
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
