import { useState } from 'react';
import { formatInteger } from '../models/formatQuantities.js';
import { Banner } from './Banner.js';

const INITIAL_LINE_COUNT = 5;
const LINE_COUNT_STEP = 100;

/** A warning that names `photos`, a result of `locatePhotos`. It shows nothing for none. */
export function PhotoProblemBanner({ title, photos }) {
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  if (photos.length === 0) return null;

  const lines = photos
    .slice(0, lineCount)
    .map(
      ({ catalogName, number, position }) => `No. ${number}, photo ${position} · ${catalogName}`,
    );
  const hiddenCount = photos.length - lines.length;
  if (hiddenCount > 0) lines.push(`and ${formatInteger(hiddenCount)} more`);
  const showMore = { title: 'Show more', onPress: () => setLineCount(lineCount + LINE_COUNT_STEP) };
  return (
    <Banner
      tone="warning"
      icon="image-off-outline"
      title={title}
      message={lines.join('\n')}
      actions={hiddenCount > 0 ? [showMore] : []}
    />
  );
}
