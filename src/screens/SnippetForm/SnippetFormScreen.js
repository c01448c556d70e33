import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Field } from '../../components/Field.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { IconButton } from '../../components/IconButton.js';
import { LINE_TEXT_STYLES } from '../../components/LineNumber.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { TextField } from '../../components/TextField.js';
import { listSnippets } from '../../database/snippetRepository.js';
import { getLineDirection } from '../../epitaph/direction.js';
import { parseSnippetText } from '../../epitaph/snippetLists.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SNIPPET_DEFAULTS } from '../../models/entities.js';
import { SCRIPT_LABELS, toOptions } from '../../models/enums.js';
import { removeSnippet, storeSnippet } from '../../store/snippetThunks.js';

/** Edits `route.params.snippet`; without an `id`, its fields prefill a new snippet. */
export function SnippetFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { database, ids } = useServices();
  const original = { ...SNIPPET_DEFAULTS, ...route.params.snippet };
  const isNew = original.id === '';
  const [snippet, setSnippet] = useState(original);
  const [textError, setTextError] = useState(undefined);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [isSheetPresented, setIsSheetPresented] = useState(false);
  const hasChanges = Object.keys(original).some((field) => snippet[field] !== original[field]);

  const createSetter = (field) => (value) => {
    setTextError(undefined);
    setSnippet((current) => ({ ...current, [field]: value }));
  };

  const save = useAsyncAction(async () => {
    if (isFinished) return;
    const { value: text, error } = parseSnippetText(snippet, await database.read(listSnippets));
    setTextError(error);
    if (error) return;
    await dispatch(
      storeSnippet({
        ...snippet,
        id: snippet.id || ids.createId(),
        text,
        label: snippet.label.trim(),
        meaning: snippet.meaning.trim(),
      }),
    );
    setIsFinished(true);
  });

  async function deleteSnippet() {
    await dispatch(removeSnippet(original.id));
    setIsFinished(true);
  }

  function openDeleteSheet() {
    setIsDeleteOpen(true);
    setIsSheetPresented(true);
  }

  // Leaving waits for the render that releases DiscardGuard, and for the sheet to close.
  useEffect(() => {
    if (isFinished && !isSheetPresented) navigation.goBack();
  }, [navigation, isFinished, isSheetPresented]);

  return (
    <Screen
      footer={
        <BottomBar notice={save.error && <ErrorBanner error={save.error} />}>
          <Button title="Save" variant="primary" isBusy={save.isRunning} onPress={save.run} />
        </BottomBar>
      }
    >
      <ScreenHeader title={isNew ? 'New snippet' : 'Edit snippet'}>
        {!isNew && (
          <IconButton icon="trash-can-outline" label="Delete snippet" onPress={openDeleteSheet} />
        )}
      </ScreenHeader>
      <FormScrollView>
        <Card>
          <TextField
            label="Text to insert"
            value={snippet.text}
            error={textError}
            helperText="The editor offers it when you type its first letters."
            onChangeText={createSetter('text')}
            autoCapitalize="none"
            smartInsertDelete={false}
            autoFocus={original.text === ''}
            inputStyle={LINE_TEXT_STYLES[getLineDirection(snippet.text, snippet.script)]}
          />
          <TextField
            label="Meaning"
            multiline
            value={snippet.meaning}
            placeholder="Optional"
            onChangeText={createSetter('meaning')}
            autoCapitalize="none"
          />
          <TextField
            label="Written out in full"
            value={snippet.label}
            placeholder="Optional"
            onChangeText={createSetter('label')}
            autoCapitalize="none"
          />
          <Field label="Script">
            <SegmentedControl
              label="Script"
              options={toOptions(SCRIPT_LABELS)}
              value={snippet.script}
              onChange={createSetter('script')}
            />
          </Field>
        </Card>
      </FormScrollView>
      <ConfirmSheet
        isVisible={isDeleteOpen}
        title="Delete this snippet?"
        message="Epitaphs that use it stay as they are."
        confirmTitle="Delete snippet"
        onConfirm={deleteSnippet}
        onClose={() => setIsDeleteOpen(false)}
        onClosed={() => setIsSheetPresented(false)}
      />
      <DiscardGuard isActive={hasChanges && !isFinished} />
    </Screen>
  );
}
