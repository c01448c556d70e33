import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { selectChildren } from '../../store/monumentSelectors.js';
import { BlockList } from './blocks/BlockList.js';
import { EditorHeader } from './EditorHeader.js';
import { EditorNotice } from './EditorNotice.js';
import { PhotoLayout } from './PhotoLayout.js';
import { SiglaHelpSheet } from './SiglaHelpSheet.js';
import { Toolbar } from './toolbar/Toolbar.js';
import { useInputMode } from './useInputMode.js';

export function EpitaphEditor({ monumentId, snippets }) {
  const photos = useSelector((state) => selectChildren(state, monumentId, 'photos'));
  const { script, usesKeypad, prefersKeypad, toggleKeypad } = useInputMode();
  const [isPhotoShown, setIsPhotoShown] = useState(true);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const openHelp = () => setIsHelpOpen(true);

  return (
    <Screen
      footer={
        script && (
          <Toolbar
            key={script}
            script={script}
            snippets={snippets}
            usesKeypad={usesKeypad}
            onToggleKeypad={toggleKeypad}
            onOpenHelp={openHelp}
          />
        )
      }
    >
      <EditorHeader
        monumentId={monumentId}
        hasPhotos={photos.length > 0}
        isPhotoShown={isPhotoShown}
        onTogglePhoto={() => setIsPhotoShown(!isPhotoShown)}
      />
      <PhotoLayout photos={photos} isPhotoShown={isPhotoShown}>
        <BlockList prefersKeypad={prefersKeypad} onOpenHelp={openHelp} />
        <EditorNotice />
      </PhotoLayout>
      <SiglaHelpSheet isVisible={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}
