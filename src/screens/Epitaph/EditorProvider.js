import { useState } from 'react';
import { useStore } from 'react-redux';
import { createBlock } from '../../epitaph/blocks.js';
import { createEditorState } from '../../epitaph/editorState.js';
import { useServices } from '../../hooks/useServices.js';
import { updateEpitaphBlocks } from '../../store/epitaphThunks.js';
import { selectChildren } from '../../store/monumentSelectors.js';
import { selectSettings } from '../../store/settingsSlice.js';
import { createEditorStore, EditorContext } from './editorStore.js';

/** Starts an editor on the blocks of a loaded monument, and passes every edit on to autosave. */
export function EditorProvider({ monumentId, defaultScript, children }) {
  const store = useStore();
  const { ids } = useServices();

  const [editor] = useState(() => {
    const createEmptyBlock = () =>
      createBlock({
        id: ids.createId(),
        monumentId,
        placement: selectSettings(store.getState()).defaultPlacement,
        script: defaultScript,
      });
    const storedBlocks = selectChildren(store.getState(), monumentId, 'epitaphBlocks');
    const editorStore = createEditorStore(
      createEditorState(storedBlocks, createEmptyBlock()),
      (blocks) => store.dispatch(updateEpitaphBlocks(monumentId, blocks)),
    );
    return { ...editorStore, createEmptyBlock };
  });

  return <EditorContext value={editor}>{children}</EditorContext>;
}
