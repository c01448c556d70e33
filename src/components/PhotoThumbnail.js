import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import { ensureThumbnail } from '../photos/ensureThumbnail.js';
import { getPhotoPath, getThumbnailPath } from '../storage/paths.js';
import { radii } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { Icon } from './Icon.js';

// A row that scrolls past sooner than this queues no decoding of its photo.
const REBUILD_DELAY_MS = 150;

/** Returns the path to show: undefined while a thumbnail is built, null without a photo file. */
function useThumbnailPath(fileName) {
  const services = useServices();
  const { files } = services;
  const [rebuilt, setRebuilt] = useState(null);

  let path = null;
  if (fileName && files.exists(getThumbnailPath(fileName))) path = getThumbnailPath(fileName);
  else if (fileName && files.exists(getPhotoPath(fileName))) {
    path = rebuilt?.fileName === fileName ? rebuilt.path : undefined;
  }

  const needsRebuild = path === undefined;
  useEffect(() => {
    if (!needsRebuild) return;
    let isCurrent = true;
    const timerId = setTimeout(async () => {
      // Without room for a thumbnail, the original is shown.
      const builtPath = await ensureThumbnail(services, fileName).catch(() =>
        getPhotoPath(fileName),
      );
      if (isCurrent) setRebuilt({ fileName, path: builtPath });
    }, REBUILD_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timerId);
    };
  }, [services, fileName, needsRebuild]);

  return path;
}

/** Shows photo `fileName`, `emptyIcon` when it is null, or a placeholder when its file is missing. */
export function PhotoThumbnail({ fileName, size, emptyIcon = 'camera-off-outline', style }) {
  const styles = useStyles();
  const { files } = useServices();
  const path = useThumbnailPath(fileName);
  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {path === null && (
        <Icon name={fileName ? 'image-broken-variant' : emptyIcon} size={26} color="textMuted" />
      )}
      {Boolean(path) && (
        <Image
          testID="photo-thumbnail"
          source={{ uri: files.getUri(path) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
