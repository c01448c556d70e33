import { formatCount } from '../../models/formatQuantities.js';

/** Tells the user what deleting `record` removes. */
export function describeDeletion({ photos, persons, epitaphBlocks }) {
  const lines = epitaphBlocks.flatMap((block) => block.lines).filter((line) => line.trim() !== '');
  const counts = [
    [photos.length, 'photo'],
    [persons.length, 'person'],
    [lines.length, 'epitaph line'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  if (counts.length === 0) return 'It will be deleted from this device.';

  const lastCount = counts.pop();
  const list = counts.length === 0 ? lastCount : `${counts.join(', ')} and ${lastCount}`;
  return `It will be deleted from this device, with its ${list}.`;
}
