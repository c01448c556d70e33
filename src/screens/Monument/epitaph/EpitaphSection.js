import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectChildren } from '../../../store/monumentSelectors.js';
import { spacing } from '../../../theme/tokens.js';
import { BlockPreview } from './BlockPreview.js';

export function EpitaphSection({ monumentId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // While the editor covers this screen, its keystrokes must not render the preview.
  const blocks = useSelector(
    (state) => selectChildren(state, monumentId, 'epitaphBlocks'),
    (previousBlocks, nextBlocks) => !isFocused || previousBlocks === nextBlocks,
  );
  const hasBlocks = blocks.length > 0;
  const openEditor = () => navigation.navigate(ROUTES.epitaph, { monumentId });

  return (
    <Card title="Epitaph" icon="text-box-edit-outline">
      {hasBlocks ? (
        <View style={styles.blocks}>
          {blocks.map((block) => (
            <BlockPreview key={block.id} block={block} onPress={openEditor} />
          ))}
        </View>
      ) : (
        <AppText color="textMuted">Copy the epitaph line by line, as it is carved.</AppText>
      )}
      <Button
        title={hasBlocks ? 'Edit epitaph' : 'Transcribe epitaph'}
        icon="pencil-outline"
        onPress={openEditor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
});
