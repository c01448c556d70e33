import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape.js';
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
  // Below the text, the keypad would leave room for a single line.
  const isKeypadBesideText = useIsPhoneLandscape() && usesKeypad;

  // The toolbar has one position in the tree, so that rotating keeps its open tab. Below the text
  // it adds the bottom inset itself, which an empty footer tells Screen.
  const toolbar = script && (
    <Toolbar
      key={script}
      script={script}
      snippets={snippets}
      usesKeypad={usesKeypad}
      isBesideText={isKeypadBesideText}
      onToggleKeypad={toggleKeypad}
      onOpenHelp={openHelp}
    />
  );

  return (
    <Screen footer={toolbar && !isKeypadBesideText && <></>}>
      <EditorHeader
        monumentId={monumentId}
        hasPhotos={photos.length > 0}
        isPhotoShown={isPhotoShown}
        onTogglePhoto={() => setIsPhotoShown(!isPhotoShown)}
      />
      <View style={[styles.body, isKeypadBesideText && styles.row]}>
        <PhotoLayout photos={photos} isPhotoShown={isPhotoShown} isNarrow={isKeypadBesideText}>
          <BlockList prefersKeypad={prefersKeypad} onOpenHelp={openHelp} />
          <EditorNotice />
        </PhotoLayout>
        {toolbar}
      </View>
      <SiglaHelpSheet isVisible={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, row: { flexDirection: 'row' } });
