import { useEffect, useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../hooks/useServices.js';
import { getPhotoPath } from '../storage/paths.js';
import { spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { createZoomController } from './createZoomController.js';
import { Icon } from './Icon.js';

// Android decodes a photo at the size of its view, which blurs it when zoomed, unless resizing is
// off. It cannot draw a bitmap above 100 MB, at 4 bytes a pixel.
const MAX_UNRESIZED_PIXEL_COUNT = 24_000_000;

function getDecodingProps(pixelCount) {
  return pixelCount > 0 && pixelCount <= MAX_UNRESIZED_PIXEL_COUNT
    ? { resizeMethod: 'none' }
    : { resizeMethod: 'resize', resizeMultiplier: 2 };
}

function UnavailablePhoto({ title, message }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.unavailable}>
      <Icon name="image-broken-variant" size={40} color="onPhoto" />
      <AppText variant="bodyStrong" color="onPhoto" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="helper" color="onPhoto" style={styles.text}>
        {message}
      </AppText>
    </ScrollView>
  );
}

function PhotoImage({ uri, width, height, fillsWidth, onSwipe }) {
  const [hasFailed, setHasFailed] = useState(false);
  const [viewportSize, setViewportSize] = useState(null);
  const zoom = useMemo(
    () => createZoomController({ width, height }, (step) => onSwipe?.(step), { fillsWidth }),
    [width, height, fillsWidth, onSwipe],
  );

  // A new controller gets no layout event of its own.
  useEffect(() => {
    if (viewportSize) zoom.setViewportSize(viewportSize);
  }, [zoom, viewportSize]);

  if (hasFailed) {
    return <UnavailablePhoto title="This photo cannot be shown" message="Its file is damaged." />;
  }
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo of the monument"
        accessibilityActions={[{ name: 'activate', label: 'Zoom in or out' }]}
        onAccessibilityAction={() => zoom.toggleZoom()}
        collapsable={false}
        onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.Image
          testID="zoomable-photo"
          source={{ uri }}
          resizeMode="contain"
          {...getDecodingProps(width * height)}
          onError={() => setHasFailed(true)}
          style={[StyleSheet.absoluteFill, zoom.animatedStyle]}
        />
      </View>
    </GestureDetector>
  );
}

/**
 * Fills its parent with photo `fileName`, of `width` by `height` pixels: pinch, pan and double tap.
 * The optional `onSwipe(step)` must be stable; `step` is 1 for a swipe to the left, else -1.
 * `fillsWidth` starts zoomed to the width of the parent.
 */
export function ZoomablePhoto({ fileName, style, ...imageProps }) {
  const styles = useStyles();
  const { files } = useServices();
  const path = getPhotoPath(fileName);
  return (
    <View style={[styles.frame, style]}>
      {files.exists(path) ? (
        <PhotoImage key={fileName} uri={files.getUri(path)} {...imageProps} />
      ) : (
        <UnavailablePhoto
          title="This photo is not on this device"
          message="A backup made with photos can bring it back."
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackground },
  unavailable: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { textAlign: 'center' },
}));
