import { normalizeText } from '../models/normalizeText.js';

// File systems allow 255 bytes. The rest is left for a date, a copy number and an extension.
const MAX_NAME_BYTES = 120;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

function truncateToBytes(text, maxBytes) {
  const encoder = new TextEncoder();
  let truncatedText = '';
  for (const character of text.match(CHARACTER_WITH_MARKS) ?? []) {
    if (encoder.encode(truncatedText + character).length > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}

/**
 * Returns `text` as a file name without an extension that Android, iOS, macOS and Windows accept,
 * or `fallback` when nothing is left of it. # and % go too, because paths travel as URIs.
 */
export function toSafeFileName(text, fallback = 'Catalog') {
  const portableText = normalizeText(text)
    .replace(/[/\\:|]/g, '-')
    .replace(/[*?"<>#%]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+/, '');
  const fileName = truncateToBytes(portableText, MAX_NAME_BYTES).replace(/[ .]+$/, '');
  return fileName.replace(WINDOWS_DEVICE_NAME, '$1_') || fallback;
}
