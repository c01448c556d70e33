import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { KEY_MARGIN, KEY_TEXT_PROPS, KeyButton } from '../../../components/KeyButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { createSnippetKey } from '../../../epitaph/completion.js';
import { groupSnippets } from '../../../epitaph/snippetLists.js';
import { ROUTES } from '../../../navigation/routes.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';

const ROW_HEIGHT = 55;

const getLabel = (key) => [key.text, key.name].filter(Boolean).join(', ');

/** The snippets as one row, for use above the system keyboard. */
export function SnippetStrip({ script, snippets, onKey }) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="always"
      data={snippets}
      ListFooterComponent={<EditSnippetsButton script={script} />}
      renderItem={({ item }) => {
        const key = createSnippetKey(item);
        return (
          <KeyButton
            label={getLabel(key)}
            glyph={key.text}
            caption={key.name}
            onPress={() => onKey(key)}
            faceStyle={styles.stripFace}
          />
        );
      }}
    />
  );
}

function GroupButton({ title, color = 'textMuted', isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      aria-selected={isSelected}
      style={[styles.group, isSelected && styles.selectedGroup]}
      {...props}
    >
      <AppText variant="caption" color={isSelected ? 'accent' : color} {...KEY_TEXT_PROPS}>
        {title}
      </AppText>
    </Touchable>
  );
}

function EditSnippetsButton({ script }) {
  const navigation = useNavigation();
  return (
    <GroupButton
      title="Edit list"
      color="accent"
      onPress={() => navigation.navigate(ROUTES.snippets, { script })}
    />
  );
}

/** The groups in a column, and beside them the snippets of one group with their meanings. */
export function SnippetPanel({ script, snippets, onKey }) {
  const styles = useStyles();
  const groups = useMemo(() => groupSnippets(snippets), [snippets]);
  const [selectedTitle, setSelectedTitle] = useState(null);
  const group = groups.find(({ title }) => title === selectedTitle) ?? groups[0];

  return (
    <View style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.groups}>
        {groups.map(({ title }) => (
          <GroupButton
            key={title}
            title={title}
            isSelected={title === group.title}
            onPress={() => setSelectedTitle(title)}
          />
        ))}
        <EditSnippetsButton script={script} />
      </ScrollView>
      <ScrollView key={group?.title} keyboardShouldPersistTaps="always" style={styles.snippets}>
        {group?.snippets
          .map((snippet) => createSnippetKey(snippet))
          .map((key, index) => (
            <KeyButton
              key={index}
              label={getLabel(key)}
              onPress={() => onKey(key)}
              style={styles.snippet}
              faceStyle={styles.snippetFace}
            >
              <AppText
                variant="caption"
                weight="regular"
                color="textMuted"
                {...KEY_TEXT_PROPS}
                numberOfLines={3}
                style={styles.meaning}
              >
                {key.name}
              </AppText>
              <AppText variant="transcription" style={styles.text} {...KEY_TEXT_PROPS}>
                {key.text}
              </AppText>
            </KeyButton>
          ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stripFace: { minWidth: 64, maxWidth: 200, paddingHorizontal: spacing.sm },
  panel: { flex: 1, flexDirection: 'row', gap: KEY_MARGIN },
  groups: {
    flexGrow: 0,
    flexShrink: 0,
    width: 92,
    borderRightWidth: 1,
    borderRightColor: colors.borderStrong,
  },
  group: {
    justifyContent: 'center',
    height: touchTargets.minimum,
    paddingHorizontal: spacing.sm,
  },
  selectedGroup: {
    borderRightWidth: 3,
    borderRightColor: colors.accent,
    backgroundColor: colors.selection,
  },
  snippets: { flex: 1 },
  snippet: { height: ROW_HEIGHT },
  snippetFace: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  meaning: { flex: 1, lineHeight: 15 },
  text: { maxWidth: '60%', fontSize: 20 },
}));
