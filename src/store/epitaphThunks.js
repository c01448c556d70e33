import { toStoredBlocks } from '../epitaph/blocks.js';
import { selectChildren } from './monumentSelectors.js';
import { childChanged, childrenReplaced } from './monumentsSlice.js';

const collection = 'epitaphBlocks';

/**
 * Makes the monument's blocks equal to the editor's `blocks`. Only changed fields are dispatched,
 * so that a run of typing in one block counts as one change.
 */
export const updateEpitaphBlocks = (monumentId, blocks) => (dispatch, getState) => {
  const currentBlocks = selectChildren(getState(), monumentId, collection);
  const nextBlocks = toStoredBlocks(blocks);
  const hasSameIds =
    nextBlocks.length === currentBlocks.length &&
    nextBlocks.every((block, index) => block.id === currentBlocks[index].id);
  if (!hasSameIds) {
    dispatch(childrenReplaced({ monumentId, collection, children: nextBlocks }));
    return;
  }
  for (const [index, block] of nextBlocks.entries()) {
    const changedEntries = Object.entries(block).filter(
      ([field, value]) => value !== currentBlocks[index][field],
    );
    if (changedEntries.length > 0) {
      const changes = Object.fromEntries(changedEntries);
      dispatch(childChanged({ monumentId, collection, id: block.id, changes }));
    }
  }
};
