import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../models/formatQuantities.js';
import { latestFailureDismissed, selectLatestImportFailure } from '../store/photoImportsSlice.js';
import { Banner } from './Banner.js';

export const PHOTO_NOT_SAVED_MESSAGE = 'Not enough space; photo not saved';

const FAILURES = {
  STORAGE_FULL: {
    title: PHOTO_NOT_SAVED_MESSAGE,
    advice: 'Free some space and try again.',
    canRetry: true,
  },
  WRITE_FAILED: { title: 'Photo not saved', advice: 'Try again.', canRetry: true },
  IMAGE_UNREADABLE: {
    title: 'Photo could not be read',
    advice: 'The file is damaged or is not a picture.',
  },
  PHOTO_LOST: {
    title: 'The photo was lost',
    advice: 'The app was closed while the camera was open. Take the photo again.',
  },
};

function describeBatch({ number, assets, addedCount }) {
  if (addedCount + assets.length <= 1) return `Monument ${number}.`;
  return `Monument ${number}: ${formatCount(addedCount, 'photo')} added, ${assets.length} left out.`;
}

/** Reports a photo that was not attached. `Screen` shows it, as the user may have moved on. */
export function PhotoFailureBanner() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const failure = useSelector(selectLatestImportFailure);
  if (!failure || !isFocused) return null;

  const { title, advice, canRetry } = FAILURES[failure.code];
  const dismissFailure = () => dispatch(latestFailureDismissed());

  function retryImport() {
    // Required here to keep the checksum code out of start-up.
    const { importPhotos } = require('../store/photoImportThunks.js');
    dismissFailure();
    // It rejects only when the monument has been deleted meanwhile.
    dispatch(importPhotos(failure.monumentId, failure.assets)).catch(() => {});
  }

  return (
    <Banner
      tone="danger"
      icon="image-off-outline"
      title={title}
      message={`${describeBatch(failure)} ${advice}`}
      actions={[
        ...(canRetry ? [{ title: 'Try again', onPress: retryImport }] : []),
        { title: 'Dismiss', onPress: dismissFailure },
      ]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
