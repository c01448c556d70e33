import { useMemo } from 'react';
import { countDataset } from '../../backup/datasets.js';
import { formatFileName } from '../../backup/describeBackups.js';
import { REFUSAL_MESSAGES } from '../../backup/refusalMessages.js';
import { Banner } from '../../components/Banner.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { QueryContent } from '../../components/StateViews.js';
import { TaskProgress } from '../../components/TaskProgress.js';
import { listCatalogs } from '../../database/catalogRepository.js';
import { countStoredData } from '../../database/datasetRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { DataComparison } from './DataComparison.js';

async function readDeviceData(connection) {
  return { ...(await countStoredData(connection)), catalogs: await listCatalogs(connection) };
}

/** Shows what `source` would replace. `task` restores it. */
export function ConfirmStep({ source, task, onCancel }) {
  const { clock } = useServices();
  const deviceQuery = useDatabaseQuery(readDeviceData);
  const { dataset, file, photoEntries } = source;
  const fileData = useMemo(
    () => ({ ...countDataset(dataset), catalogs: dataset.catalogs }),
    [dataset],
  );
  const isDeviceEmpty = deviceQuery.data?.catalogCount === 0;
  const lacksPhotoFiles = fileData.photoCount > 0 && photoEntries.size === 0;

  const footer = (
    <BottomBar
      notice={task.error && <ErrorBanner error={task.error} messages={REFUSAL_MESSAGES} />}
    >
      {task.isRunning ? (
        <TaskProgress title="Restoring…" task={task} />
      ) : (
        <ButtonRow
          buttons={[
            { title: 'Cancel', onPress: onCancel },
            {
              title: isDeviceEmpty ? 'Restore' : 'Replace all data',
              variant: isDeviceEmpty ? 'primary' : 'danger',
              isDisabled: deviceQuery.data === undefined,
              onPress: task.run,
            },
          ]}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <QueryContent query={deviceQuery} errorTitle="The catalogs could not be read">
        {(deviceData) => (
          <FormScrollView>
            <Banner
              tone={isDeviceEmpty ? 'info' : 'warning'}
              title="Restoring replaces all current data"
              message={
                isDeviceEmpty
                  ? 'This device has no catalogs yet.'
                  : 'A copy of your current data is kept, with its photos, so you can undo this in Settings.'
              }
            />
            <Card
              title={file ? formatFileName(file, clock.now()) : source.name}
              icon="archive-outline"
            >
              <DataComparison deviceData={deviceData} fileData={fileData} />
            </Card>
            {lacksPhotoFiles && file?.kind !== 'kept' && (
              <Banner
                icon="image-outline"
                message="This file lists its photos but does not hold them. Those that are on this device will be shown."
              />
            )}
          </FormScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
