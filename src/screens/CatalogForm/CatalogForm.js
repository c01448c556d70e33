import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Field, FieldRow } from '../../components/Field.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { TextField } from '../../components/TextField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { parseCatalogName } from '../../models/catalogName.js';
import { CATALOG_DEFAULTS } from '../../models/entities.js';
import { SCRIPT_LABELS, toOptions } from '../../models/enums.js';
import { ROUTES } from '../../navigation/routes.js';
import { createCatalog, updateCatalog } from '../../store/catalogThunks.js';

function pickFormFields({ name, locationText, defaultScript, notes }) {
  return { name, locationText, defaultScript, notes };
}

/** Edits `catalog`, or creates one when it is null. */
export function CatalogForm({ catalog }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const initialFields = pickFormFields(catalog ?? CATALOG_DEFAULTS);
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [savedId, setSavedId] = useState(null);
  const nameRef = useRef(null);
  const parsedName = parseCatalogName(fields.name);
  const hasChanges = Object.keys(fields).some((key) => fields[key] !== initialFields[key]);
  const createSetter = (key) => (value) => setFields((current) => ({ ...current, [key]: value }));

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    // Focus scrolls the field and its error into view.
    if (parsedName.error) nameRef.current.focus();
    if (parsedName.error || savedId !== null) return;
    const changes = { ...fields, name: parsedName.value, locationText: fields.locationText.trim() };
    if (catalog) await dispatch(updateCatalog(catalog.id, changes));
    setSavedId(catalog ? catalog.id : await dispatch(createCatalog(changes)));
  });

  // Leaving waits for the render that releases DiscardGuard.
  useEffect(() => {
    if (savedId !== null) navigation.popTo(ROUTES.catalogDetail, { catalogId: savedId });
  }, [navigation, savedId]);

  return (
    <Screen
      footer={
        <BottomBar notice={save.error && <ErrorBanner error={save.error} />}>
          <Button title="Save" variant="primary" isBusy={save.isRunning} onPress={save.run} />
        </BottomBar>
      }
    >
      <FormScrollView>
        <Card>
          <FieldRow minChildWidth={260}>
            <TextField
              ref={nameRef}
              label="Name"
              value={fields.name}
              error={hasSubmitted ? parsedName.error : undefined}
              onChangeText={createSetter('name')}
              placeholder="Cemetery name"
              autoCapitalize="words"
              autoFocus={!catalog}
            />
            <TextField
              label="Cemetery location"
              value={fields.locationText}
              onChangeText={createSetter('locationText')}
              placeholder="Town, country"
              autoCapitalize="words"
            />
          </FieldRow>
          <Field label="Default script" helperText="New epitaphs start in this script.">
            <SegmentedControl
              label="Default script"
              options={toOptions(SCRIPT_LABELS)}
              value={fields.defaultScript}
              onChange={createSetter('defaultScript')}
            />
          </Field>
          <TextField
            label="Notes"
            value={fields.notes}
            onChangeText={createSetter('notes')}
            placeholder="Access, contacts, history"
            multiline
          />
        </Card>
      </FormScrollView>
      <DiscardGuard isActive={hasChanges && savedId === null} />
    </Screen>
  );
}
