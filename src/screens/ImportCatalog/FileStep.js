import { useState } from 'react';
import { listBackups } from '../../backup/backupFiles.js';
import { formatFileDetails, formatFileName } from '../../backup/describeBackups.js';
import { AppText } from '../../components/AppText.js';
import { ChooseFileBar } from '../../components/ChooseFileBar.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { StatusHeading } from '../../components/StatusHeading.js';
import { useServices } from '../../hooks/useServices.js';
import { IMPORT_MESSAGES } from './importMessages.js';

const EXPLANATION_ROWS = [
  {
    icon: 'plus-circle-outline',
    title: 'New work is added',
    subtitle: 'Monuments, persons, text and photos',
  },
  {
    icon: 'not-equal-variant',
    title: 'You settle the differences',
    subtitle: 'Both values are shown side by side',
  },
  { icon: 'undo-variant', title: 'You can undo it', subtitle: 'Your data from before is kept' },
];

// The system's file picker cannot see the backups inside the app.
function StoredBackups({ task }) {
  const { files, clock } = useServices();
  const [backups] = useState(() => listBackups(files));
  if (backups.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="bodyStrong">
        Backups on this device
      </AppText>
      <ListCard>
        {backups.map((backup) => {
          const name = formatFileName(backup, clock.now());
          return (
            <ListRow
              key={backup.path}
              icon="archive-outline"
              title={name}
              subtitle={formatFileDetails(backup)}
              isDisabled={task.isRunning}
              onPress={() => task.run({ storedFile: { path: backup.path, name } })}
            />
          );
        })}
      </ListCard>
    </>
  );
}

/** `task` opens the `storedFile` that it is given, or else a picked file. */
export function FileStep({ task }) {
  const footer = (
    <ChooseFileBar task={task} errorTitle="Nothing was imported" errorMessages={IMPORT_MESSAGES} />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Import catalog" />
      <FormScrollView>
        <StatusHeading
          icon="call-merge"
          title="Combine your team’s work"
          message="Choose a file made with “Send catalog”, or a full backup. You get a preview first."
        />
        <ListCard>
          {EXPLANATION_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
        <StoredBackups task={task} />
      </FormScrollView>
    </Screen>
  );
}
