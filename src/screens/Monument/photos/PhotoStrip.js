import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PhotoMenu } from '../../../components/PhotoMenu.js';
import { getMainPhoto } from '../../../models/monumentRecord.js';
import { ROUTES } from '../../../navigation/routes.js';
import { spacing } from '../../../theme/tokens.js';
import { PhotoTile, QueuedPhotoTile } from './PhotoTile.js';

/** The thumbnails, then a placeholder for each of `queuedCount` imports. Empty, it takes no room. */
export function PhotoStrip({ photos, queuedCount }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  // The photo outlives its menu, whose chosen action runs after the sheet has closed.
  const [selectedPhoto, setSelectedPhoto] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mainPhoto = getMainPhoto(photos);

  function openViewer({ monumentId, id }) {
    navigation.navigate(ROUTES.photoViewer, { monumentId, photoId: id });
  }

  function openMenu(photo) {
    setSelectedPhoto(photo);
    setIsMenuOpen(true);
  }

  function revealNewPhotos() {
    if (queuedCount > 0) scrollRef.current.scrollToEnd();
  }

  return (
    <>
      {photos.length + queuedCount > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealNewPhotos}
          style={styles.strip}
          contentContainerStyle={styles.content}
        >
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              isMain={photo === mainPhoto}
              onOpen={() => openViewer(photo)}
              onOpenMenu={() => openMenu(photo)}
            />
          ))}
          {Array.from({ length: queuedCount }, (_, index) => (
            <QueuedPhotoTile key={index} />
          ))}
        </ScrollView>
      )}
      {selectedPhoto && (
        <PhotoMenu
          photo={selectedPhoto}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that a fourth thumbnail shows that the strip scrolls.
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
