import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ListRow } from '../../components/ListRow.js';
import { TextField } from '../../components/TextField.js';
import { selectSettings, updateSettings } from '../../store/settingsSlice.js';

export function RecordedByRow() {
  const dispatch = useDispatch();
  const { recordedBy } = useSelector(selectSettings);
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState('');

  function startEditing() {
    setDraft(recordedBy);
    setIsEditing(true);
  }

  return (
    <>
      <ListRow title="Recorded by" value={recordedBy || 'Not set'} onPress={startEditing} />
      <ConfirmSheet
        isVisible={isEditing}
        title="Recorded by"
        message="New monuments carry this name, so a team can tell who recorded which stone."
        confirmTitle="Save"
        isDestructive={false}
        onConfirm={() => dispatch(updateSettings({ recordedBy: draft.trim() }))}
        onClose={() => setIsEditing(false)}
      >
        <TextField
          label="Your name or initials"
          value={draft}
          onChangeText={setDraft}
          autoCapitalize="words"
        />
      </ConfirmSheet>
    </>
  );
}
