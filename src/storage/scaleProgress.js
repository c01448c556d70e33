/** Returns task options whose progress from 0 to 1 fills the range `start` to `end` of the task. */
export function scaleProgress({ signal, onProgress } = {}, start, end) {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
