import { EPITAPH_BLOCK_DEFAULTS } from '../models/entities.js';
import { hasEpitaphText } from '../models/monumentRecord.js';

export function createBlock(fields) {
  return { ...EPITAPH_BLOCK_DEFAULTS, lines: [''], ...fields };
}

function hasContent(block) {
  return hasEpitaphText([block]) || (block.positionNote + block.translation).trim() !== '';
}

/** Returns the editor's blocks as they are stored: without the empty ones, and numbered. */
export function toStoredBlocks(blocks) {
  return blocks.filter(hasContent).map((block, order) => ({ ...block, order }));
}
