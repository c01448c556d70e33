import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { MenuButton } from '../../../components/MenuButton.js';
import { PickList } from '../../../components/PickList.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { deleteBlock, getBlock, moveBlock, setBlockOption } from '../../../epitaph/editorState.js';
import { PLACEMENT_LABELS, SCRIPT_LABELS, toOptions } from '../../../models/enums.js';
import { radii, spacing, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { useEditor, useEditorSelector } from '../editorStore.js';

const SCRIPT_SAMPLES = { hebrew: 'אב', latin: 'Ab', cyrillic: 'Аб' };

const SCRIPT_OPTIONS = toOptions(SCRIPT_LABELS).map((option) => ({
  ...option,
  title: SCRIPT_SAMPLES[option.value],
}));

export function BlockHeader({ blockId, blockIndex, blockCount, script, labelSuffix }) {
  const styles = useStyles();
  const editor = useEditor();
  const placement = useEditorSelector((state) => getBlock(state, blockId)?.placement);

  const actions = [
    {
      title: 'Move up',
      icon: 'arrow-up',
      isDisabled: blockIndex === 0,
      onPress: () => editor.apply(moveBlock, blockId, blockIndex - 1),
    },
    {
      title: 'Move down',
      icon: 'arrow-down',
      isDisabled: blockIndex === blockCount - 1,
      onPress: () => editor.apply(moveBlock, blockId, blockIndex + 1),
    },
    {
      title: 'Delete block',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => editor.apply(deleteBlock, blockId, editor.createEmptyBlock()),
    },
  ];

  return (
    <View style={styles.header}>
      <View style={styles.options}>
        <PickList
          label={`Placement${labelSuffix}`}
          options={toOptions(PLACEMENT_LABELS)}
          value={placement}
          onChange={(value) => editor.apply(setBlockOption, blockId, 'placement', value)}
          style={styles.placement}
        >
          <AppText variant="label" maxFontSizeMultiplier={1.5}>
            {PLACEMENT_LABELS[placement]}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </PickList>
        <SegmentedControl
          label={`Script${labelSuffix}`}
          options={SCRIPT_OPTIONS}
          value={script}
          onChange={(value) => editor.apply(setBlockOption, blockId, 'script', value)}
          style={styles.script}
        />
      </View>
      <MenuButton
        label={`Options for block ${blockIndex + 1}`}
        title={`Block ${blockIndex + 1}: ${PLACEMENT_LABELS[placement]}`}
        actions={actions}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  placement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: touchTargets.minimum,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  script: { flexGrow: 1, flexBasis: SCRIPT_OPTIONS.length * touchTargets.minimum + spacing.sm },
}));
