import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FieldRow } from '../../components/Field.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { EmptyState, QueryContent } from '../../components/StateViews.js';
import { listSnippets } from '../../database/snippetRepository.js';
import {
  findAlteredBuiltIns,
  listScriptSnippets,
  searchSnippets,
} from '../../epitaph/snippetLists.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { SCRIPT_LABELS, SCRIPTS, toOptions } from '../../models/enums.js';
import { ROUTES } from '../../navigation/routes.js';
import { layout, spacing } from '../../theme/tokens.js';
import { RestoreBuiltInsSheet } from './RestoreBuiltInsSheet.js';
import { SnippetRow } from './SnippetRow.js';

/** A search covers every script; without one, the list shows `script`. */
function SnippetList({ snippets, script, searchText, onOpen }) {
  const isSearching = searchText.trim() !== '';
  const shownSnippets = isSearching
    ? searchSnippets(
        SCRIPTS.flatMap((name) => listScriptSnippets(snippets, name)),
        searchText,
      )
    : listScriptSnippets(snippets, script);

  if (shownSnippets.length === 0) {
    return isSearching ? (
      <EmptyState
        icon="magnify"
        title="No snippets found"
        message="Try fewer letters, or search for the meaning."
      />
    ) : (
      <EmptyState
        icon="bookmark-outline"
        title={`No ${SCRIPT_LABELS[script]} snippets`}
        message="Add your own, or restore the built-in ones from the menu."
      />
    );
  }
  return (
    <FlashList
      key={`${script}:${searchText}`}
      data={shownSnippets}
      keyExtractor={(snippet) => snippet.id}
      keyboardShouldPersistTaps="handled"
      // A new snippet goes to the top, where it must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <SnippetRow snippet={item} onPress={onOpen} />}
    />
  );
}

export function SnippetsScreen({ navigation, route }) {
  const query = useDatabaseQuery(listSnippets);
  const script = route.params?.script ?? SCRIPTS[0];
  const [searchText, setSearchText] = useState('');
  // The counts outlive the restore here, so that the closing sheet keeps its text.
  const [alterations, setAlterations] = useState(null);
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const openForm = (snippet) => navigation.navigate(ROUTES.snippetForm, { snippet });

  const restoreAction = {
    title: 'Restore built-in snippets',
    icon: 'restore',
    isDisabled: query.data === undefined,
    onPress() {
      setAlterations(findAlteredBuiltIns(query.data));
      setIsRestoreOpen(true);
    },
  };

  return (
    <Screen
      footer={
        <BottomBar>
          <Button
            title="Add snippet"
            icon="plus"
            variant="primary"
            onPress={() => openForm({ script })}
          />
        </BottomBar>
      }
    >
      <ScreenHeader
        title="Snippets"
        menu={{ label: 'Snippet options', title: 'Snippets', actions: [restoreAction] }}
      />
      <View style={styles.column}>
        <View style={styles.controls}>
          <FieldRow minChildWidth={260}>
            <SearchField label="Search snippets" value={searchText} onChangeText={setSearchText} />
            {searchText.trim() === '' && (
              <SegmentedControl
                label="Script"
                options={toOptions(SCRIPT_LABELS)}
                value={script}
                onChange={(value) => navigation.setParams({ script: value })}
              />
            )}
          </FieldRow>
        </View>
        <QueryContent query={query} errorTitle="The snippets could not be read">
          {(snippets) => (
            <SnippetList
              snippets={snippets}
              script={script}
              searchText={searchText}
              onOpen={openForm}
            />
          )}
        </QueryContent>
      </View>
      {alterations && (
        <RestoreBuiltInsSheet
          alterations={alterations}
          isVisible={isRestoreOpen}
          onClose={() => setIsRestoreOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: layout.columnMaxWidth },
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
