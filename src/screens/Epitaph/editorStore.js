import { createContext, useContext, useSyncExternalStore } from 'react';

/**
 * Holds the state of src/epitaph/editorState.js. `apply(transition, ...args)` replaces it with
 * `transition(state, ...args)`, and reports changed blocks to `onBlocksChanged`.
 */
export function createEditorStore(initialState, onBlocksChanged) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    apply(transition, ...args) {
      const previousBlocks = state.blocks;
      state = transition(state, ...args);
      if (state.blocks !== previousBlocks) onBlocksChanged(state.blocks);
      listeners.forEach((listener) => listener());
    },
  };
}

/** The editor's store, with `createEmptyBlock()` added. */
export const EditorContext = createContext(null);

export function useEditor() {
  return useContext(EditorContext);
}

/** Renders the caller when `selector(state)` changes. It must not build a new object. */
export function useEditorSelector(selector) {
  const editor = useEditor();
  return useSyncExternalStore(editor.subscribe, () => selector(editor.getState()));
}
