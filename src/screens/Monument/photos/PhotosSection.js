import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { FieldRow } from '../../../components/Field.js';
import { PHOTO_NOT_SAVED_MESSAGE } from '../../../components/PhotoFailureBanner.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../hooks/useServices.js';
import { selectChildren } from '../../../store/monumentSelectors.js';
import { selectQueuedPhotoCount } from '../../../store/photoImportsSlice.js';
import { pickPhotos, takePhoto } from '../../../store/photoImportThunks.js';
import { PhotoStrip } from './PhotoStrip.js';

const ERROR_MESSAGES = { STORAGE_FULL: PHOTO_NOT_SAVED_MESSAGE };

function PickerError({ error }) {
  const { system } = useServices();
  if (error?.code !== 'CAMERA_DENIED') {
    return <ErrorBanner error={error} messages={ERROR_MESSAGES} />;
  }
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title="The camera is not allowed"
      message="Allow it in settings, or add photos from the gallery."
      actions={[{ title: 'Open settings', onPress: system.openSettings }]}
    />
  );
}

export function PhotosSection({ monumentId }) {
  const dispatch = useDispatch();
  const photos = useSelector((state) => selectChildren(state, monumentId, 'photos'));
  const queuedCount = useSelector((state) => selectQueuedPhotoCount(state, monumentId));
  // One action serves both buttons: Android cancels a picker that opens over another.
  const picking = useAsyncAction((addPhotos) => dispatch(addPhotos(monumentId)));

  return (
    <Card
      title="Photos"
      icon="camera-outline"
      accessory={
        <AppText variant="helper" color="textMuted" maxFontSizeMultiplier={1.3}>
          {photos.length === 0 ? 'None yet' : photos.length}
        </AppText>
      }
    >
      <PhotoStrip photos={photos} queuedCount={queuedCount} />
      <PickerError error={picking.error} />
      <FieldRow minChildWidth={140}>
        <Button
          title="Take photo"
          icon="camera-outline"
          isDisabled={picking.isRunning}
          onPress={() => picking.run(takePhoto)}
        />
        <Button
          title="From gallery"
          icon="image-outline"
          isDisabled={picking.isRunning}
          onPress={() => picking.run(pickPhotos)}
        />
      </FieldRow>
    </Card>
  );
}
