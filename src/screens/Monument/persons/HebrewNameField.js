import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton.js';
import { LINE_TEXT_STYLES } from '../../../components/LineNumber.js';
import { RecordField, useRecordField } from '../../../components/RecordField.js';
import { Sheet } from '../../../components/Sheet.js';
import { getLineDirection } from '../../../epitaph/direction.js';
import { flushEdits } from '../../../store/autosaveThunks.js';
import { KeypadInput } from './KeypadInput.js';

const LABEL = 'Hebrew name';

/** The Hebrew name of the person `target`, with a button that opens the Hebrew keypad in a sheet. */
export function HebrewNameField({ target, qualifyLabel, ...inputProps }) {
  const dispatch = useDispatch();
  const [name, setName] = useRecordField({ ...target, field: 'hebrewName' });
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  function openKeypad() {
    Keyboard.dismiss();
    setIsKeypadOpen(true);
  }

  function closeKeypad() {
    setIsKeypadOpen(false);
    dispatch(flushEdits());
  }

  return (
    <>
      <RecordField
        {...target}
        {...inputProps}
        field="hebrewName"
        label={LABEL}
        aria-label={qualifyLabel(LABEL)}
        autoCapitalize="words"
        inputStyle={LINE_TEXT_STYLES[getLineDirection(name ?? '', 'hebrew')]}
        trailing={
          <IconButton
            icon="abjad-hebrew"
            label={qualifyLabel('Use Hebrew keypad')}
            color="accent"
            onPress={openKeypad}
          />
        }
      />
      <Sheet isVisible={isKeypadOpen} title={qualifyLabel(LABEL)} onClose={closeKeypad}>
        <KeypadInput
          label={qualifyLabel(LABEL)}
          value={name}
          onChangeText={setName}
          onDone={closeKeypad}
        />
      </Sheet>
    </>
  );
}
