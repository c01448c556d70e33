export function formatInteger(value) {
  return value.toLocaleString('en-US');
}

/** `formatCount(1200, 'photo')` returns "1,200 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as the storage settings of Android and iOS do. */
export function formatByteSize(sizeBytes) {
  if (sizeBytes >= 1e9) return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  if (sizeBytes >= 1e6) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}

/** Rounds down, so that "100%" means that nothing is left. */
export function formatPercent(count, totalCount) {
  return `${totalCount === 0 ? 0 : Math.floor((100 * count) / totalCount)}%`;
}
